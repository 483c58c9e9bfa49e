/** Trigger: a follow is created as a request; one that targets a public account is approved. */
import { db } from '../runtime/firebase.js';

export default async function approvePublicFollow({ ref, after }) {
    if (after?.status !== 'requested') return;
    await db.runTransaction(async (transaction) => {
        const [follow, target] = await transaction.getAll(
            ref,
            db.doc(`profiles/${after.targetId}`),
        );
        if (follow.get('status') === 'requested' && target.get('isPrivate') === false) {
            transaction.update(ref, { status: 'active' });
        }
    });
}
