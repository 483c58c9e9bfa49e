/** Runs a backend query of `{ queryKey, subscribe(onData, onError) }`: cached data, then live. */
import { hashKey, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import useIsOnline from './useIsOnline.js';

export default function useLiveQuery({ queryKey, subscribe, meta }) {
    const queryClient = useQueryClient();
    const isOnline = useIsOnline();
    const [error, setError] = useState(null);
    const [attemptCount, setAttemptCount] = useState(0);
    const { data } = useQuery({ queryKey, queryFn: skipToken, meta });

    const startListener = useEffectEvent(() =>
        subscribe((value) => {
            setError(null);
            queryClient.setQueryData(queryKey, value);
        }, setError),
    );
    const queryHash = hashKey(queryKey);
    useEffect(() => startListener(), [queryHash, attemptCount]);

    function refetch() {
        setError(null);
        setAttemptCount(attemptCount + 1);
    }

    return { data, error, isPending: data === undefined && !error, isPaused: !isOnline, refetch };
}
