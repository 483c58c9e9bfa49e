/** In a transaction: sets `endedAt` on a check-in's history entry, to its expiry at the latest. */
import { CHECK_IN_DURATION_MS } from '../../domain/checkIns.js';
import { getHistoryRef } from './checkInRefs.js';

export default function endHistoryEntry(transaction, activeCheckIn, now) {
    const endedAt = Math.min(now, activeCheckIn.at + CHECK_IN_DURATION_MS);
    transaction.update(getHistoryRef(activeCheckIn), { endedAt: new Date(endedAt) });
}
