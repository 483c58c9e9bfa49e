/** Refetches what depends on the member's follows once the server has updated their timeline. */
import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';
import useSession from './useSession.js';

const DEPENDENT_QUERY_NAMES = ['posts', 'stories'];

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
        queryClient.invalidateQueries({
            predicate: ({ queryKey }) => DEPENDENT_QUERY_NAMES.includes(queryKey[0]),
        });
    }, [isPaused, version, queryClient]);

    return { isPaused, pause: () => setIsPaused(true), resume };
}
