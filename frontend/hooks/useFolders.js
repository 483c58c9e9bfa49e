/** The paged list of the member's folders, including changes that are still in the outbox. */
import { useMemo } from 'react';
import foldersQuery from '../../backend/saved/foldersQuery.js';
import { applyWriteToFolders } from '../../backend/saved/savedWrites.js';
import usePagedList from './usePagedList.js';
import useSavedWrites from './useSavedWrites.js';

export default function useFolders(queryOptions) {
    const list = usePagedList({ ...foldersQuery, ...queryOptions });
    const writes = useSavedWrites();
    const items = useMemo(
        () => writes.reduce(applyWriteToFolders, list.items),
        [writes, list.items],
    );
    return { ...list, items };
}
