/** The reels pager's query. It starts with the opened reel, taken from a cached list if possible. */
import { orderBy } from 'es-toolkit/array';
import queryClient from '../cache/queryClient.js';
import callAction from '../firebase/callAction.js';

function findCachedReel(postId) {
    const queries = queryClient.getQueryCache().findAll({ queryKey: ['posts'] });
    return orderBy(queries, [(query) => query.state.dataUpdatedAt], ['desc'])
        .flatMap((query) => query.state.data?.pages ?? [])
        .flatMap((page) => page.items)
        .find((post) => post.id === postId && post.type === 'reel' && post.author);
}

export default function getReelsQuery(postId) {
    return {
        queryKey: ['reels', postId],
        fetchPage: (cursor) => callAction('stories', 'listReels', { postId, cursor }),
        initialData() {
            const reel = findCachedReel(postId);
            return reel && { pages: [{ items: [reel], nextCursor: null }], pageParams: [null] };
        },
        // A refetch could insert newer reels ahead of the one being watched.
        refetchOnWindowFocus: false,
        refetchOnReconnect: false,
        gcTime: 0,
        meta: { persist: false },
    };
}
