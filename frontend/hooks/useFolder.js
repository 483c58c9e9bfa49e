/** Returns one of the member's folders from the cached list, paging on until it is found. */
import { useEffect } from 'react';
import useFolders from './useFolders.js';

export default function useFolder(folderId) {
    const isInPage = (page) => page.items.some(({ id }) => id === folderId);
    const { items, error, loadMore } = useFolders({
        refetchOnMount: (query) => !query.state.data?.pages.some(isInPage),
    });
    const folder = items.find(({ id }) => id === folderId);
    useEffect(() => {
        if (!folder && !error) loadMore();
    }, [folder, error, loadMore]);
    return folder;
}
