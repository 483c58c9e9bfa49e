/** Sweep: closes check-ins that are past their duration. Reads already treat them as closed. */
import { CHECK_IN_DURATION_MS, isCheckInOpen } from '../../domain/checkIns.js';
import { db } from '../../runtime/firebase.js';
import runForEach from '../../runtime/runForEach.js';
import closeCheckIn from './closeCheckIn.js';

const MAX_CHECK_INS_PER_SWEEP = 2000;

export default async function closeExpiredCheckIns({ now }) {
    const { docs } = await db
        .collection('activeCheckIns')
        .where('at', '<=', new Date(now - CHECK_IN_DURATION_MS))
        .select()
        .limit(MAX_CHECK_INS_PER_SWEEP)
        .get();
    // The member may have checked in again since the query ran.
    const isExpired = (checkIn) => !isCheckInOpen(checkIn, now);
    await runForEach(docs, ({ id }) => closeCheckIn(id, now, isExpired));
}
