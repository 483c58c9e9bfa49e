/**
 * Creates a trigger handler that counts a member's writes and throttles them past the limit.
 * The count is a set of event hashes, so a repeated delivery adds nothing. For a limit above
 * MAX_SAMPLES, the hash selects a fixed fraction of the events, and the rest cost no request.
 */
import { hash } from 'node:crypto';
import { isEqual } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { FORMAT_VERSION } from '../domain/records.js';
import { HOUR_MS } from '../domain/time.js';
import { db } from '../runtime/firebase.js';
import { ignoreMissingDocument } from '../runtime/writeConflicts.js';

const MAX_SAMPLES = 120;
const EVENT_HASH_BYTES = 6;

/** Includes the commit time, so a client cannot choose ids that are never sampled. */
function hashEvent({ id, changedAt }) {
    return hash('sha256', `${id}:${changedAt.valueOf()}`, 'buffer').readUIntBE(0, EVENT_HASH_BYTES);
}

/** Returns the number of samples in the window. It takes no lock, so a burst does not queue. */
async function addSample(key, eventHash, expiresAt) {
    const ref = db.collection('rateLimits').doc(hash('sha256', `${key}:${expiresAt.getTime()}`));
    const eventHashes = FieldValue.arrayUnion(eventHash);
    await ref.set({ v: FORMAT_VERSION, eventHashes, expiresAt }, { merge: true });
    return (await ref.get()).get('eventHashes').length;
}

function throttleMember(userId, throttledUntil) {
    return db.doc(`users/${userId}`).update({ throttledUntil }).catch(ignoreMissingDocument);
}

/** @param writeLimit An entry of writeLimits.js. */
export default function createWriteCounter(writeLimit, collectionName) {
    const { limit, ownerField, updatedFields = [], isServerCreated = false } = writeLimit;
    const writesPerSample = Math.ceil(limit / MAX_SAMPLES);

    function isMemberWrite({ before, after }) {
        if (!after) return false;
        if (!before) return !isServerCreated;
        return updatedFields.some((field) => !isEqual(before[field], after[field]));
    }

    return async function countWrite(change, { now }) {
        if (!isMemberWrite(change)) return;
        const eventHash = hashEvent(change);
        if (eventHash % writesPerSample !== 0) return;

        const userId = change.after[ownerField];
        const windowEnd = new Date((Math.floor(now / HOUR_MS) + 1) * HOUR_MS);
        const sampleCount = await addSample(`${collectionName}:${userId}`, eventHash, windowEnd);
        if (sampleCount * writesPerSample > limit) await throttleMember(userId, windowEnd);
    };
}
