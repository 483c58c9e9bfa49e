/** A conversation's delivered messages, newest first, in the shape that useLiveList returns. */
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import createMessagePager, { joinPages } from '../../../backend/chat/createMessagePager.js';
import getMessagesQuery from '../../../backend/chat/getMessagesQuery.js';
import watchOlderMessages from '../../../backend/chat/watchOlderMessages.js';
import useLiveList from '../useLiveList.js';

export default function useMessageHistory({ id, historyStartsAt }) {
    const pager = useMemo(
        () =>
            createMessagePager((cursor, onPage) =>
                watchOlderMessages({ id, historyStartsAt }, cursor, onPage),
            ),
        [id, historyStartsAt],
    );
    useEffect(() => pager.stopListeners, [pager]);

    const { pages } = useStore(pager.store);
    const newest = useLiveList(getMessagesQuery({ id, historyStartsAt }, pages[0]?.cursor));
    const items = useMemo(() => joinPages(newest.items, pages), [newest.items, pages]);
    const { hasMore } = pages.at(-1) ?? newest;
    const loadedPageCount = pages.filter(({ isLoaded }) => isLoaded).length;

    // A request waits for the first live snapshot, because cached messages may be far behind it.
    const [requestedPageCount, setRequestedPageCount] = useState(0);
    const isLoadingMore = loadedPageCount < pages.length;
    const canAddPage = hasMore && newest.isLive && !isLoadingMore;
    const nextCursor = canAddPage && requestedPageCount > pages.length ? items.at(-1) : null;
    useEffect(() => {
        if (nextCursor) pager.addPage(nextCursor);
    }, [pager, nextCursor]);

    const loadMore = useCallback(() => {
        if (hasMore) setRequestedPageCount(loadedPageCount + 1);
    }, [hasMore, loadedPageCount]);

    return {
        ...newest,
        items,
        hasMore,
        isLoadingMore,
        loadMore,
        setVisibleRange: pager.setVisibleRange,
    };
}
