/** Returns a view's size, null until it is measured, and the `onLayout` handler that measures it. */
import { useCallback, useState } from 'react';

export default function useLayoutSize() {
    const [size, setSize] = useState(null);
    const handleLayout = useCallback(({ nativeEvent: { layout } }) => {
        // A covered screen can report an empty layout; keeping the last size keeps its children.
        if (layout.width > 0 && layout.height > 0) {
            setSize({ width: layout.width, height: layout.height });
        }
    }, []);
    return [size, handleLayout];
}
