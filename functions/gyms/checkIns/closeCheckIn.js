/** Closes a member's active check-in, if they have one and `shouldClose(checkIn)` is true. */
import { toRecord } from '../../domain/records.js';
import { db } from '../../runtime/firebase.js';
import { getActiveCheckInRef } from './checkInRefs.js';
import { endCheckIn } from './checkInWrites.js';

export default async function closeCheckIn(userId, now, shouldClose = () => true) {
    const ref = getActiveCheckInRef(userId);
    await db.runTransaction(async (transaction) => {
        const checkIn = toRecord(await transaction.get(ref));
        if (checkIn && shouldClose(checkIn)) endCheckIn(transaction, checkIn, now);
    });
}
