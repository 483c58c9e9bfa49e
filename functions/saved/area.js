/** Saved posts. Members write their own folders and saves; the server resolves the references. */
import deleteFolderSaves from './deleteFolderSaves.js';
import listFolders from './listFolders.js';
import listSavedPosts from './listSavedPosts.js';
import truncateFolderName from './truncateFolderName.js';

export default {
    actions: { listFolders, listSavedPosts },
    triggers: { saveFolders: [deleteFolderSaves, truncateFolderName] },
};
