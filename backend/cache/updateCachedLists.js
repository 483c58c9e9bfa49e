/** Maps each page of the cached lists that match `filters` through `updateItems(items, queryKey)`. */
import { isEqual } from 'es-toolkit/predicate';
import queryClient from './queryClient.js';

function updateList({ queryKey, state: { data } }, updateItems) {
    if (!data?.pages) return;
    const pages = data.pages.map((page) => ({ ...page, items: updateItems(page.items, queryKey) }));
    if (!isEqual(pages, data.pages)) queryClient.setQueryData(queryKey, { ...data, pages });
}

export default async function updateCachedLists(filters, updateItems) {
    const queries = queryClient.getQueryCache().findAll(filters);
    queries.forEach((query) => updateList(query, updateItems));

    // A request that started before the write would bring the old items back, so it is restarted.
    const fetchingQueries = queries.filter(({ state }) => state.fetchStatus === 'fetching');
    const restartFilters = { predicate: (query) => fetchingQueries.includes(query) };
    await queryClient.cancelQueries(restartFilters);
    queryClient.refetchQueries(restartFilters);
}
