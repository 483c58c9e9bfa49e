/** Text state that outlives its component, so that closing a sheet or screen does not lose it. */
import { useState } from 'react';
import useSession from './useSession.js';

const textsByKey = new Map();

export default function useUnsentText(name) {
    const key = `${useSession().userId}:${name}`;
    const [text, setText] = useState(textsByKey.get(key) ?? '');

    function saveText(value) {
        textsByKey.set(key, value);
        setText(value);
    }

    return [text, saveText];
}
