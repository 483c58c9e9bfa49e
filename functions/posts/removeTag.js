/** Removes a member from a post's tags, if the post still exists and tags them. */
import { FieldValue } from 'firebase-admin/firestore';
import { db } from '../runtime/firebase.js';

export default async function removeTag(postId, userId) {
    await db.runTransaction(async (transaction) => {
        const post = await transaction.get(db.doc(`posts/${postId}`));
        if (post.get('taggedUserIds')?.includes(userId)) {
            transaction.update(post.ref, { taggedUserIds: FieldValue.arrayRemove(userId) });
        }
    });
}
