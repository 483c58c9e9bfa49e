/** Deletes the member's own comment, or has the server remove another's from their post. */
import updateCachedItem from '../cache/updateCachedItem.js';
import callAction from '../firebase/callAction.js';
import deleteRecord from '../firebase/deleteRecord.js';
import sessionStore from '../session/sessionStore.js';

export default async function deleteComment({ id, postId, userId }) {
    if (userId === sessionStore.getState().userId) await deleteRecord(`comments/${id}`);
    else await callAction('comments', 'removeComment', { commentId: id });

    updateCachedItem(id, () => null);
    updateCachedItem(postId, (post) => ({
        ...post,
        commentCount: Math.max(post.commentCount - 1, 0),
    }));
}
