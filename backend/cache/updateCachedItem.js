/** Updates the item with `id` in every cached list. Return null from `update` to remove it. */
import queryClient from './queryClient.js';

export default function updateCachedItem(id, update) {
    const hasItem = (page) => page.items.some((item) => item.id === id);
    const updatePage = (page) => ({
        ...page,
        items: page.items.map((item) => (item.id === id ? update(item) : item)).filter(Boolean),
    });
    const filters = { predicate: ({ state }) => state.data?.pages?.some(hasItem) };
    const fetchingQueries = queryClient
        .getQueryCache()
        .findAll({ ...filters, fetchStatus: 'fetching' });

    queryClient.setQueriesData(filters, (data) => ({ ...data, pages: data.pages.map(updatePage) }));
    // A request that started before the write would bring the old item back, so it is restarted.
    queryClient.refetchQueries({ predicate: (query) => fetchingQueries.includes(query) });
}
