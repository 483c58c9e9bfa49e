/** Deletes the member's own post. The server then removes its media, likes and comments. */
import updateCachedItem from '../cache/updateCachedItem.js';
import deleteRecord from '../firebase/deleteRecord.js';

export default async function deleteOwnPost(postId) {
    await deleteRecord(`posts/${postId}`);
    updateCachedItem(postId, () => null);
}
