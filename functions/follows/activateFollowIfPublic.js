/** Activates a requested follow, adding `fields`, if its target is public at that moment. */
import { db } from '../runtime/firebase.js';

export default async function activateFollowIfPublic(ref, targetId, fields = {}) {
    await db.runTransaction(async (transaction) => {
        const [follow, target] = await transaction.getAll(ref, db.doc(`profiles/${targetId}`));
        if (follow.get('status') === 'requested' && target.get('isPrivate') === false) {
            transaction.update(ref, { ...fields, status: 'active' });
        }
    });
}
