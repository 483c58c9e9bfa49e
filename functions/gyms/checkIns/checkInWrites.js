/** The writes of a transaction that keep a check-in, its history entry and its roster entry equal. */
import { randomUUID } from 'node:crypto';
import { CHECK_IN_DURATION_MS } from '../../domain/checkIns.js';
import { FORMAT_VERSION } from '../../domain/records.js';
import { getActiveCheckInRef, getHistoryRef } from './checkInRefs.js';
import { deleteRosterEntry, isUserListed, mergeRosterEntry } from './roster.js';

export function createCheckIn(transaction, user, fields) {
    const sharedFields = { v: FORMAT_VERSION, userId: user.id, ...fields };
    const checkIn = { ...sharedFields, checkInId: randomUUID(), spotExpiresAt: null };
    transaction.create(getHistoryRef(checkIn), { ...sharedFields, endedAt: null });
    transaction.set(getActiveCheckInRef(user.id), checkIn);
    mergeRosterEntry(transaction, checkIn, { ...checkIn, isListed: isUserListed(user) });
}

export function setCheckInDetails(transaction, checkIn, details) {
    transaction.update(getHistoryRef(checkIn), details);
    transaction.update(getActiveCheckInRef(checkIn.userId), details);
    mergeRosterEntry(transaction, checkIn, details);
}

export function setSpotExpiry(transaction, checkIn, spotExpiresAt) {
    transaction.update(getActiveCheckInRef(checkIn.userId), { spotExpiresAt });
    mergeRosterEntry(transaction, checkIn, { spotExpiresAt });
}

/** The history entry's `endedAt` is the check-in's expiry at the latest. */
export function endCheckIn(transaction, checkIn, now) {
    const endedAt = new Date(Math.min(now, checkIn.at + CHECK_IN_DURATION_MS));
    transaction.update(getHistoryRef(checkIn), { endedAt });
    transaction.delete(getActiveCheckInRef(checkIn.userId));
    deleteRosterEntry(transaction, checkIn);
}
