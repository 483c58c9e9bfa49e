/** Runs a backend query of `{ queryKey, fetchPage(cursor) }`: cached items first, then fresh. */
import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit/array';
import { useEffect, useMemo, useState } from 'react';
import keepFirstPage from '../../backend/cache/keepFirstPage.js';

export default function usePagedList({ fetchPage, ...queryOptions }) {
    const queryClient = useQueryClient();
    const [isRefreshing, setIsRefreshing] = useState(false);
    const {
        data,
        error,
        isPending,
        isPaused,
        isFetching,
        isFetchingNextPage,
        hasNextPage,
        fetchNextPage,
        refetch,
    } = useInfiniteQuery({
        ...queryOptions,
        queryFn: ({ pageParam }) => fetchPage(pageParam),
        initialPageParam: null,
        getNextPageParam: (page) => page.nextCursor,
    });
    const items = useMemo(
        () => uniqBy(data?.pages.flatMap((page) => page.items) ?? [], (item) => item.id),
        [data],
    );

    // Visibility filtering can empty a page, and then no scroll event asks for the next.
    const canLoadMore = hasNextPage && !isFetching && !isPaused;
    const isLastPageEmpty = data?.pages.at(-1).items.length === 0;
    useEffect(() => {
        if (isLastPageEmpty && canLoadMore && !error) fetchNextPage();
    }, [isLastPageEmpty, canLoadMore, error, fetchNextPage]);

    async function refresh() {
        setIsRefreshing(true);
        queryClient.setQueryData(queryOptions.queryKey, keepFirstPage);
        await refetch();
        setIsRefreshing(false);
    }

    function loadMore() {
        if (canLoadMore) fetchNextPage();
    }

    return {
        items,
        totalCount: data?.pages[0].totalCount,
        error,
        isPaused,
        isFetching,
        isPending: isPending || (items.length === 0 && hasNextPage && !error),
        isRefreshing: isRefreshing && !isPaused,
        isLoadingMore: isFetchingNextPage,
        hasNextPage,
        refresh,
        loadMore,
        refetch,
    };
}
