/** Refetches every paged list on screen, and marks the others as stale. */
import queryClient from './queryClient.js';

export default function refreshCachedLists() {
    queryClient.invalidateQueries({ predicate: ({ state }) => Boolean(state.data?.pages) });
}
