/** Runs `update(transaction, checkIn)` on the caller's open check-in. Throws if there is none. */
import { isCheckInOpen } from '../../domain/checkIns.js';
import { toRecord } from '../../domain/records.js';
import UserError from '../../domain/UserError.js';
import { db } from '../../runtime/firebase.js';
import { getActiveCheckInRef } from './checkInRefs.js';

export default function updateOpenCheckIn({ viewer, now }, update) {
    const ref = getActiveCheckInRef(viewer.id);
    return db.runTransaction(async (transaction) => {
        const checkIn = toRecord(await transaction.get(ref));
        if (!isCheckInOpen(checkIn, now)) {
            throw new UserError("You're not checked in any more. Check in again first.");
        }
        return update(transaction, checkIn);
    });
}
