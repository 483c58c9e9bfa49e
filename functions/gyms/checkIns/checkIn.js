/** Checks the caller in at a gym, ending any other check-in. The position is checked, not stored. */
import { randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import * as z from 'zod';
import { checkInDetailsSchema, isCheckInOpen, requireAtGym } from '../../domain/checkIns.js';
import { idSchema } from '../../domain/commonSchemas.js';
import { positionSchema } from '../../domain/locationSchemas.js';
import { FORMAT_VERSION, joinIds, toRecord } from '../../domain/records.js';
import { HOUR_MS } from '../../domain/time.js';
import UserError from '../../domain/UserError.js';
import { db } from '../../runtime/firebase.js';
import requireVisibleGym from '../requireVisibleGym.js';
import { getActiveCheckInRef, getHistoryRef } from './checkInRefs.js';
import endHistoryEntry from './endHistoryEntry.js';
import loadGymDate from './loadGymDate.js';

const schema = checkInDetailsSchema.extend({
    gymId: idSchema,
    position: positionSchema.extend({ accuracyM: z.number().nullish() }),
});

function createCheckIn(transaction, fields) {
    const checkInId = randomUUID();
    const shared = { v: FORMAT_VERSION, ...fields };
    transaction.create(getHistoryRef({ checkInId }), { ...shared, endedAt: null });
    transaction.set(getActiveCheckInRef(fields.userId), {
        ...shared,
        checkInId,
        spotExpiresAt: null,
    });
}

function incrementTotal(transaction, gymId, date) {
    transaction.set(
        db.doc(`checkInTotals/${joinIds(gymId, date)}`),
        { v: FORMAT_VERSION, gymId, date, count: FieldValue.increment(1) },
        { merge: true },
    );
}

async function checkIn({ gymId, position, ...details }, { viewer, now }) {
    if (viewer.type === 'gym') throw new UserError("A gym account can't check in.");
    const [gym, date] = await Promise.all([
        requireVisibleGym(gymId, viewer),
        loadGymDate(gymId, now),
    ]);
    requireAtGym(position, gym);

    const activeRef = getActiveCheckInRef(viewer.id);
    await db.runTransaction(async (transaction) => {
        const previous = toRecord(await transaction.get(activeRef));
        // A repeated request keeps the open check-in, so the gym's total counts it once.
        if (isCheckInOpen(previous, now) && previous.gymId === gymId) {
            transaction.update(activeRef, details).update(getHistoryRef(previous), details);
            return;
        }
        if (previous) endHistoryEntry(transaction, previous, now);
        const at = new Date(now);
        createCheckIn(transaction, { userId: viewer.id, gymId, gymName: gym.name, at, ...details });
        incrementTotal(transaction, gymId, date);
    });
}

export default { schema, rateLimit: { limit: 20, windowMs: HOUR_MS }, handler: checkIn };
