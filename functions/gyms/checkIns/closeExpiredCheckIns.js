/** Sweep: closes check-ins that are past their duration. Reads already treat them as closed. */
import { CHECK_IN_DURATION_MS, isCheckInOpen } from '../../domain/checkIns.js';
import { db } from '../../runtime/firebase.js';
import sweepQuery from '../../runtime/sweepQuery.js';
import closeCheckIn from './closeCheckIn.js';

export default function closeExpiredCheckIns({ now }) {
    const expired = db
        .collection('activeCheckIns')
        .where('at', '<=', new Date(now - CHECK_IN_DURATION_MS))
        .select('at');
    // The member may have checked in again since the query ran.
    const isExpired = (checkIn) => !isCheckInOpen(checkIn, now);
    return sweepQuery(expired, ({ id }) => closeCheckIn(id, now, isExpired));
}
