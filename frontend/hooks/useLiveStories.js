/** Drops each story at the moment it expires, and applies the views that are still queued. */
import { useEffect, useMemo, useState } from 'react';
import useIsForeground from './useIsForeground.js';
import useOutboxEntries from './useOutboxEntries.js';

export default function useLiveStories(stories) {
    const [now, setNow] = useState(Date.now);
    const isForeground = useIsForeground();
    const queuedViews = useOutboxEntries(({ type }) => type === 'storyView');

    const liveStories = useMemo(() => {
        const seenIds = new Set(queuedViews.map((view) => view.id));
        return stories
            .filter((story) => story.expiresAt > now)
            .map((story) => (seenIds.has(story.id) ? { ...story, isSeen: true } : story));
    }, [stories, queuedViews, now]);

    // Timers stop while a phone sleeps, so this one restarts on each return to the foreground.
    const nextExpiresAt = Math.min(...liveStories.map((story) => story.expiresAt));
    useEffect(() => {
        if (nextExpiresAt === Infinity || !isForeground) return undefined;
        const expireStories = () => setNow(Math.max(Date.now(), nextExpiresAt));
        const timer = setTimeout(expireStories, nextExpiresAt - Date.now());
        return () => clearTimeout(timer);
    }, [nextExpiresAt, isForeground]);

    return liveStories;
}
