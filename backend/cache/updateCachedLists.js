/** Maps each page of the cached lists under `queryKey` through `updateItems(items, queryKey)`. */
import { isEqual } from 'es-toolkit/predicate';
import queryClient from './queryClient.js';

export default async function updateCachedLists(queryKey, updateItems) {
    // A request that started before the write would bring the old items back, so it is restarted.
    const filters = { queryKey, fetchStatus: 'fetching' };
    const fetchingQueries = queryClient.getQueryCache().findAll(filters);
    await queryClient.cancelQueries(filters);

    for (const [key, data] of queryClient.getQueriesData({ queryKey })) {
        const pages = data?.pages?.map((page) => ({
            ...page,
            items: updateItems(page.items, key),
        }));
        if (!isEqual(pages, data?.pages)) queryClient.setQueryData(key, { ...data, pages });
    }
    queryClient.refetchQueries({ predicate: (query) => fetchingQueries.includes(query) });
}
