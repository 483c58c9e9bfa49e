/**
 * gymRosters/{gymId} holds a copy of each active check-in at a gym, keyed by member id. Training
 * now filters, orders and counts them from this one read. Only the server reads it.
 */
import { pick } from 'es-toolkit/object';
import { FieldValue } from 'firebase-admin/firestore';
import { isCheckInOpen } from '../../domain/checkIns.js';
import { FORMAT_VERSION, toRecord } from '../../domain/records.js';
import { db } from '../../runtime/firebase.js';

const ENTRY_FIELDS = ['at', 'category', 'isFriendsOnly', 'spotExpiresAt', 'isListed'];

const getRosterRef = (gymId) => db.collection('gymRosters').doc(gymId);

function writeEntry(transaction, { gymId, userId }, entry) {
    const roster = { v: FORMAT_VERSION, entries: { [userId]: entry } };
    transaction.set(getRosterRef(gymId), roster, { merge: true });
}

/** Returns an entry's `isListed` for its member's User document. */
export function isUserListed(user) {
    return user?.status === 'active' && user.discoverable;
}

export function mergeRosterEntry(transaction, checkIn, fields) {
    writeEntry(transaction, checkIn, pick(fields, ENTRY_FIELDS));
}

export function deleteRosterEntry(transaction, checkIn) {
    writeEntry(transaction, checkIn, FieldValue.delete());
}

/** Returns the unexpired entries, before any visibility filter. An entry's `id` is its member's. */
export async function loadRosterEntries(gymId, now) {
    const entries = (await getRosterRef(gymId).get()).get('entries') ?? {};
    return Object.entries(entries)
        .map(([id, entry]) => toRecord({ id, data: () => entry }))
        .filter((entry) => isCheckInOpen(entry, now));
}
