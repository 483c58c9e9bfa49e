/** Scrolls the list to a quoted message and highlights it, loading older messages until it is there. */
import { useEffect, useEffectEvent, useState } from 'react';

const HIGHLIGHT_MS = 2000;
/** FlashList ignores scroll events for 100 ms after rows are added above the visible ones. */
const SCROLL_DELAY_MS = 150;

export default function useJumpToMessage({ listRef, list, rows }) {
    const [target, setTarget] = useState(null);
    const targetIndex = target ? rows.findIndex(({ id }) => id === target.id) : -1;
    const isTargetLoaded = targetIndex >= 0;

    // At the end of the list, any change of content scrolls back to the end.
    const leaveListEnd = useEffectEvent(() => {
        const offset = isTargetLoaded ? listRef.current.getLayout(targetIndex).y : 0;
        listRef.current.scrollToOffset({ offset, animated: false });
    });
    useEffect(() => {
        if (target) leaveListEnd();
    }, [target]);

    const loadOlderMessages = useEffectEvent(() => list.loadMore());
    useEffect(() => {
        if (target && !isTargetLoaded) loadOlderMessages();
    }, [target, isTargetLoaded, list.items.length]);

    const scrollToTarget = useEffectEvent(() => {
        listRef.current.scrollToIndex({ index: targetIndex, viewPosition: 0.5, animated: true });
    });
    useEffect(() => {
        if (!isTargetLoaded) return undefined;
        const timers = [
            setTimeout(() => scrollToTarget(), SCROLL_DELAY_MS),
            setTimeout(() => setTarget(null), HIGHLIGHT_MS),
        ];
        return () => timers.forEach((timer) => clearTimeout(timer));
    }, [target, isTargetLoaded]);

    return { targetId: target?.id, jumpToMessage: setTarget };
}
