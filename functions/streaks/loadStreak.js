/** Reads a member's streak in a transaction. It is empty before their first post or challenge. */
import { EMPTY_STREAK } from '../domain/challenges.js';
import { toRecord } from '../domain/records.js';
import { db } from '../runtime/firebase.js';

export default async function loadStreak(transaction, userId) {
    const stored = toRecord(await transaction.get(db.doc(`streaks/${userId}`)));
    return { ...EMPTY_STREAK, remindAt: null, remindedOn: null, ...stored, id: userId };
}
