/** The paged query of the posts in a folder. */
import callAction from '../firebase/callAction.js';

export const SAVED_POSTS_KEY = ['posts', 'saved'];

export default function getSavedPostsQuery(folderId) {
    return {
        queryKey: [...SAVED_POSTS_KEY, folderId],
        fetchPage: (cursor) => callAction('saved', 'listSavedPosts', { folderId, cursor }),
    };
}
