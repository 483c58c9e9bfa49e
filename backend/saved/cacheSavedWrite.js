/** Applies a Saved write that the server has accepted to the cached folders and posts. */
import queryClient from '../cache/queryClient.js';
import updateCachedItem from '../cache/updateCachedItem.js';
import updateCachedLists from '../cache/updateCachedLists.js';
import foldersQuery from './foldersQuery.js';
import getSavedPostsQuery, { SAVED_POSTS_KEY } from './getSavedPostsQuery.js';
import { applyWriteToFolderPosts, applyWriteToFolders, applyWriteToPost } from './savedWrites.js';

/** Loads a folder that has never been opened, so that the new save can be seen offline. */
function prefetchFolder(folderId) {
    const { queryKey, fetchPage } = getSavedPostsQuery(folderId);
    if (queryClient.getQueryData(queryKey)) return;
    queryClient.prefetchInfiniteQuery({
        queryKey,
        queryFn: ({ pageParam }) => fetchPage(pageParam),
        initialPageParam: null,
    });
}

export default async function cacheSavedWrite(write) {
    await updateCachedLists({ queryKey: SAVED_POSTS_KEY }, (posts, queryKey) =>
        applyWriteToFolderPosts(posts, write, queryKey.at(-1)),
    );
    const updatePost = (post) => applyWriteToPost(post, write);
    if (write.type === 'savePost') updateCachedItem(write.id, updatePost);
    if (write.type === 'deleteFolder') {
        await updateCachedLists({ queryKey: ['posts'] }, (posts) => posts.map(updatePost));
    }
    await updateCachedLists({ queryKey: foldersQuery.queryKey }, (folders) =>
        applyWriteToFolders(folders, write),
    );

    queryClient.invalidateQueries({ queryKey: foldersQuery.queryKey });
    if (write.payload.folderId) prefetchFolder(write.payload.folderId);
}
