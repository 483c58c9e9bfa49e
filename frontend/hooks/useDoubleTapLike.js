/** Returns a press handler that likes `post` on a double tap, and the ref for its LikeAnimation. */
import { useRef } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import changeLike from '../helper/changeLike.js';

const DOUBLE_TAP_WINDOW_MS = 260;

export default function useDoubleTapLike(post, onSingleTap) {
    const likeAnimationRef = useRef(null);
    const scheduleSingleTap = useDebouncedCallback(onSingleTap, DOUBLE_TAP_WINDOW_MS);

    function handlePress() {
        if (scheduleSingleTap.isPending()) {
            scheduleSingleTap.cancel();
            changeLike(post, true);
            likeAnimationRef.current.play();
        } else {
            scheduleSingleTap();
        }
    }

    return { handlePress, likeAnimationRef };
}
