/** The paged list of a folder's posts, including changes that are still in the outbox. */
import { useMemo } from 'react';
import getSavedPostsQuery from '../../backend/saved/getSavedPostsQuery.js';
import { applyWriteToFolderPosts } from '../../backend/saved/savedWrites.js';
import usePagedList from './usePagedList.js';
import useSavedWrites from './useSavedWrites.js';

export default function useFolderPosts(folderId, queryOptions) {
    const list = usePagedList({ ...getSavedPostsQuery(folderId), ...queryOptions });
    const writes = useSavedWrites();
    const items = useMemo(() => {
        const applyWrite = (posts, write) => applyWriteToFolderPosts(posts, write, folderId);
        return writes.reduce(applyWrite, list.items);
    }, [writes, list.items, folderId]);
    return { ...list, items };
}
