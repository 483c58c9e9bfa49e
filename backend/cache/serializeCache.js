/** Serializes the cache within a size cap: queries with `meta.isPinned` first, then the newest. */
import { orderBy } from 'es-toolkit/array';
import keepFirstPage from './keepFirstPage.js';

/** Android reads at most 2 MB per AsyncStorage value, and a code unit takes up to 3 bytes. */
export const MAX_CACHE_LENGTH = 600_000;

export default function serializeCache(persistedClient) {
    const prioritized = orderBy(
        persistedClient.clientState.queries,
        [(query) => Boolean(query.meta?.isPinned), (query) => query.state.dataUpdatedAt],
        ['desc', 'desc'],
    );
    const queries = [];
    let totalLength = 0;
    for (const { state, ...query } of prioritized) {
        const data = keepFirstPage(state.data);
        const trimmed = { ...query, state: { ...state, data, status: 'success', error: null } };
        const { length } = JSON.stringify(trimmed);
        if (totalLength + length > MAX_CACHE_LENGTH) continue;
        totalLength += length;
        queries.push(trimmed);
    }
    return JSON.stringify({ ...persistedClient, clientState: { mutations: [], queries } });
}
