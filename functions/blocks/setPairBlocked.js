/** In a transaction: adds each of two members to the other's `blockedIds`, or removes them. */
import { FieldValue } from 'firebase-admin/firestore';
import { FORMAT_VERSION } from '../domain/records.js';
import { db } from '../runtime/firebase.js';
import listDirections from './listDirections.js';

export default function setPairBlocked(transaction, block, isBlocked) {
    for (const [userId, otherId] of listDirections(block)) {
        const blockedIds = isBlocked
            ? FieldValue.arrayUnion(otherId)
            : FieldValue.arrayRemove(otherId);
        transaction.set(
            db.doc(`relations/${userId}`),
            { v: FORMAT_VERSION, blockedIds },
            { merge: true },
        );
    }
}
