/** Returns a press handler that tells a single tap from a double tap. */
import { useDebouncedCallback } from 'use-debounce';

const DOUBLE_TAP_WINDOW_MS = 260;

export default function useDoubleTap({ onSingleTap, onDoubleTap }) {
    const scheduleSingleTap = useDebouncedCallback(onSingleTap, DOUBLE_TAP_WINDOW_MS);
    return function handlePress() {
        if (scheduleSingleTap.isPending()) {
            scheduleSingleTap.cancel();
            onDoubleTap();
        } else {
            scheduleSingleTap();
        }
    };
}
