/** Refetches Home and its stories once a follow or an unfollow has reached the timeline. */
import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';
import homePostsQuery from '../../backend/feed/homePostsQuery.js';
import refreshStories from '../../backend/stories/refreshStories.js';
import useSession from './useSession.js';

/** `pause` defers the refetch until `resume` is called or the screen loses focus. */
export default function useTimelineRefresh() {
    const queryClient = useQueryClient();
    const version = useSession().user?.timelineVersion;
    const appliedVersionRef = useRef(version);
    const [isPaused, setIsPaused] = useState(false);
    const resume = useCallback(() => setIsPaused(false), []);

    useFocusEffect(useCallback(() => resume, [resume]));
    useEffect(() => {
        if (isPaused || appliedVersionRef.current === version) return;
        appliedVersionRef.current = version;
        queryClient.invalidateQueries({ queryKey: homePostsQuery.queryKey });
        refreshStories();
    }, [isPaused, version, queryClient]);

    return { isPaused, pause: () => setIsPaused(true), resume };
}
