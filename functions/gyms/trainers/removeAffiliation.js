/** In a transaction: removes a gym from a trainer's affiliations. Returns whether it was one. */
import { FieldValue } from 'firebase-admin/firestore';
import { db } from '../../runtime/firebase.js';

export default async function removeAffiliation(transaction, { gymId, trainerId }) {
    const profile = await transaction.get(db.doc(`profiles/${trainerId}`));
    if (!profile.get('affiliationGymIds')?.includes(gymId)) return false;
    transaction.update(profile.ref, { affiliationGymIds: FieldValue.arrayRemove(gymId) });
    return true;
}
