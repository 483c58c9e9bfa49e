/** Returns `value`, or the previous one while the two are deeply equal. */
import { isEqual } from 'es-toolkit';
import { useState } from 'react';

export default function useStableValue(value) {
    const [stableValue, setStableValue] = useState(value);
    if (isEqual(stableValue, value)) return stableValue;
    setStableValue(value);
    return value;
}
