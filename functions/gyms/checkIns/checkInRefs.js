/**
 * activeCheckIns/{userId} holds a member's one open check-in, and checkIns/{checkInId} is its
 * entry in their history.
 */
import { db } from '../../runtime/firebase.js';

export function getActiveCheckInRef(userId) {
    return db.collection('activeCheckIns').doc(userId);
}

export function getHistoryRef({ checkInId }) {
    return db.collection('checkIns').doc(checkInId);
}
