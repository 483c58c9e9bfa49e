/** Deletes an account that has not finished Profile Setup. Returns false for any other account. */
import deleteAuthUser from '../auth/deleteAuthUser.js';
import removeAttachedMedia from '../media/removeAttachedMedia.js';
import removeOwnedFiles from '../media/removeOwnedFiles.js';
import { db } from '../runtime/firebase.js';

export default async function deleteSignUp(userId, context) {
    const userRef = db.doc(`users/${userId}`);
    const isUnfinished = await db.runTransaction(async (transaction) => {
        const user = await transaction.get(userRef);
        if (user.exists && user.get('status') !== 'onboarding') return false;
        transaction.delete(userRef);
        transaction.delete(db.doc(`passwords/${userId}`));
        transaction.delete(db.doc(`relations/${userId}`));
        return true;
    });
    if (!isUnfinished) return false;

    await removeAttachedMedia({ parentPath: `profiles/${userId}` }, context);
    await removeOwnedFiles(userId, context);
    // The Auth record is deleted last, so that the sweep finds a half-deleted account.
    await deleteAuthUser(userId);
    return true;
}
