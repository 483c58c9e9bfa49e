/** The paged list of the member's folders, including changes that are still in the outbox. */
import { useMemo } from 'react';
import foldersQuery from '../../backend/saved/foldersQuery.js';
import { applyWriteToFolders } from '../../backend/saved/savedWrites.js';
import usePagedList from './usePagedList.js';
import useSavedWrites from './useSavedWrites.js';

/** @param shouldApplyWrite Selects the queued writes to include. The default is all. */
export default function useFolders({ shouldApplyWrite, ...queryOptions } = {}) {
    const list = usePagedList({ ...foldersQuery, ...queryOptions });
    const writes = useSavedWrites(shouldApplyWrite);
    const items = useMemo(
        () => writes.reduce(applyWriteToFolders, list.items),
        [writes, list.items],
    );
    return { ...list, items };
}
