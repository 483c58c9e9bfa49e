/**
 * Runs a backend query of `{ queryKey, pageSize, subscribe(maxCount, observer), toItem?,
 * isCacheable? }`: cached items first, then live ones. `loadMore` doubles the listener's limit,
 * so every loaded item stays live and the total reads stay linear in the items shown. A change of
 * the query's optional `listenerKey` restarts the listener and keeps the items.
 */
import { hashKey, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { identity } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import useIsOnline from './useIsOnline.js';

const NO_ITEMS = [];

export default function useLiveList({
    queryKey,
    listenerKey,
    pageSize,
    subscribe,
    toItem = identity,
    isCacheable = () => true,
    meta,
}) {
    const queryClient = useQueryClient();
    const isOnline = useIsOnline();
    const { data: cachedItems } = useQuery({
        queryKey,
        queryFn: skipToken,
        meta,
        notifyOnChangeProps: [],
    });

    const queryHash = hashKey(queryKey);
    const initialState = {
        queryHash,
        maxCount: pageSize,
        loadedMaxCount: pageSize,
        attemptCount: 0,
    };
    const [state, setState] = useState(initialState);
    if (state.queryHash !== queryHash) setState(initialState);
    const { liveItems, maxCount, loadedMaxCount, attemptCount, isDisconnected, error } = state;
    const updateState = (changes) => setState((previous) => ({ ...previous, ...changes }));

    const startListener = useEffectEvent(() =>
        subscribe(maxCount, {
            onData(records) {
                const items = records.map(toItem);
                updateState({
                    liveItems: items,
                    loadedMaxCount: maxCount,
                    isDisconnected: false,
                    error: null,
                });
                queryClient.setQueryData(queryKey, items.slice(0, pageSize).filter(isCacheable));
            },
            onDisconnect: () => updateState({ isDisconnected: true }),
            onDenied(denial) {
                updateState({ liveItems: NO_ITEMS, isDisconnected: false, error: denial });
                queryClient.setQueryData(queryKey, NO_ITEMS);
            },
        }),
    );
    useEffect(() => startListener(), [queryHash, listenerKey, maxCount, attemptCount]);

    const items = liveItems ?? cachedItems;
    const hasMore = items?.length >= loadedMaxCount;
    const isPaused = !isOnline || Boolean(isDisconnected);

    return {
        items: items ?? NO_ITEMS,
        error,
        hasMore,
        isPaused,
        isLive: liveItems !== undefined,
        isPending: items === undefined,
        isLoadingMore: maxCount > loadedMaxCount && isOnline,
        loadMore: () => hasMore && updateState({ maxCount: 2 * loadedMaxCount }),
        refetch: () => updateState({ attemptCount: attemptCount + 1 }),
    };
}
