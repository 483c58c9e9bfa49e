/** Serializes the cache within a size cap: queries with `meta.isPinned` first, then the newest. */
import { orderBy } from 'es-toolkit/array';
import keepFirstPage from './keepFirstPage.js';

/** Android reads at most 2 MB per AsyncStorage value, and a code unit takes up to 3 bytes. */
export const MAX_CACHE_LENGTH = 600_000;

export default function serializeCache({ buster, timestamp, clientState }) {
    const prioritized = orderBy(
        clientState.queries,
        [(query) => Boolean(query.meta?.isPinned), (query) => query.state.dataUpdatedAt],
        ['desc', 'desc'],
    );
    const queryJsons = [];
    let totalLength = 0;
    for (const { state, ...query } of prioritized) {
        const data = keepFirstPage(state.data);
        const trimmed = { ...query, state: { ...state, data, status: 'success', error: null } };
        const json = JSON.stringify(trimmed);
        if (totalLength + json.length > MAX_CACHE_LENGTH) continue;
        totalLength += json.length;
        queryJsons.push(json);
    }
    // Joining the measured strings serializes each query once.
    const stateJson = `{"mutations":[],"queries":[${queryJsons.join(',')}]}`;
    return `{"buster":${JSON.stringify(buster)},"timestamp":${timestamp},"clientState":${stateJson}}`;
}
