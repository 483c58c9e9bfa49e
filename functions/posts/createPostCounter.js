/** Creates a trigger handler that keeps a post's count of the changed collection's documents. */
import { db } from '../runtime/firebase.js';
import updateCounter from '../runtime/updateCounter.js';

export default function createPostCounter(field) {
    return async function updatePostCounter({ ref, before, after, changedAt }) {
        const { postId } = after ?? before;
        const query = ref.parent.where('postId', '==', postId);
        await updateCounter({
            ref: db.doc(`posts/${postId}`),
            field,
            query,
            banFlag: 'isUserBanned',
            changedAt,
        });
    };
}
