/** Trigger: lists or unlists a check-in when its member's discovery setting or status changes. */
import { toRecord } from '../../domain/records.js';
import { db } from '../../runtime/firebase.js';
import { getActiveCheckInRef } from './checkInRefs.js';
import { isUserListed, mergeRosterEntry } from './roster.js';

export default async function syncRosterWithUser({ id, ref, before, after }) {
    if (isUserListed(before) === isUserListed(after)) return;

    await db.runTransaction(async (transaction) => {
        const snapshots = await transaction.getAll(getActiveCheckInRef(id), ref);
        const [checkIn, user] = snapshots.map(toRecord);
        if (checkIn) mergeRosterEntry(transaction, checkIn, { isListed: isUserListed(user) });
    });
}
