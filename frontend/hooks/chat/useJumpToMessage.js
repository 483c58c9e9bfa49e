/** Scrolls the list to a quoted message and highlights it, loading older messages until it is there. */
import { useEffect, useEffectEvent, useState } from 'react';

const HIGHLIGHT_MS = 2000;

export default function useJumpToMessage({ listRef, list, rows }) {
    const [target, setTarget] = useState(null);
    const targetIndex = target ? rows.findIndex(({ id }) => id === target.id) : -1;
    const isTargetLoaded = targetIndex >= 0;

    const loadOlderMessages = useEffectEvent(() => list.loadMore());
    useEffect(() => {
        if (target && !isTargetLoaded) loadOlderMessages();
    }, [target, isTargetLoaded, list.items.length]);

    const scrollToTarget = useEffectEvent(() => {
        listRef.current.scrollToIndex({ index: targetIndex, viewPosition: 0.5 });
    });
    useEffect(() => {
        if (!isTargetLoaded) return undefined;
        scrollToTarget();
        const timer = setTimeout(() => setTarget(null), HIGHLIGHT_MS);
        return () => clearTimeout(timer);
    }, [target, isTargetLoaded]);

    return { targetId: target?.id, jumpToMessage: setTarget };
}
