/** Deletes an account that has not finished Profile Setup. Returns false for any other account. */
import deleteAuthUser from '../auth/deleteAuthUser.js';
import removeAttachedMedia from '../media/removeAttachedMedia.js';
import { db } from '../runtime/firebase.js';

export default async function deleteSignUp(userId, context) {
    const userRef = db.doc(`users/${userId}`);
    const isUnfinished = await db.runTransaction(async (transaction) => {
        const user = await transaction.get(userRef);
        if (user.exists && user.get('status') !== 'onboarding') return false;
        transaction.delete(userRef);
        transaction.delete(db.doc(`passwords/${userId}`));
        return true;
    });
    if (!isUnfinished) return false;

    const { mediaStore } = context.services;
    await removeAttachedMedia({ parentPath: `profiles/${userId}` }, context);
    const uploadIds = await mediaStore.listByOwner(userId);
    await Promise.all(uploadIds.map((id) => mediaStore.remove(id)));
    // The Auth record is deleted last, so that the sweep finds a half-deleted account.
    await deleteAuthUser(userId);
    return true;
}
