/** Adds a local date to a member's streak inside a transaction, before its other writes. */
import { FORMAT_VERSION } from '../domain/records.js';
import { calculateStreak } from '../domain/streak.js';
import { db } from '../runtime/firebase.js';

export default async function creditActiveDate(transaction, userId, date) {
    const ref = db.doc(`streaks/${userId}`);
    const activeDates = (await transaction.get(ref)).get('activeDates') ?? [];
    if (activeDates.includes(date)) return;
    transaction.set(ref, { v: FORMAT_VERSION, ...calculateStreak([...activeDates, date]) });
}
