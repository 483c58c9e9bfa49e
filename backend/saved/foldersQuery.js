/** The paged query of the member's folders. */
import callAction from '../firebase/callAction.js';

export default {
    queryKey: ['saveFolders'],
    fetchPage: (cursor) => callAction('saved', 'listFolders', { cursor }),
    meta: { isPinned: true },
};
