/** Checks the caller in at a gym, ending any other check-in. The position is checked, not stored. */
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
import { getActiveCheckInRef } from './checkInRefs.js';
import { createCheckIn, endCheckIn, setCheckInDetails } from './checkInWrites.js';
import loadGymDate from './loadGymDate.js';

const schema = checkInDetailsSchema.extend({
    gymId: idSchema,
    position: positionSchema.extend({ accuracyM: z.number().nullish() }),
});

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

    const refs = [getActiveCheckInRef(viewer.id), db.doc(`users/${viewer.id}`)];
    await db.runTransaction(async (transaction) => {
        const [previous, user] = (await transaction.getAll(...refs)).map(toRecord);
        // A repeated request keeps the open check-in, so the gym's total counts it once.
        if (isCheckInOpen(previous, now) && previous.gymId === gymId) {
            setCheckInDetails(transaction, previous, details);
            return;
        }
        if (previous) endCheckIn(transaction, previous, now);
        const at = new Date(now);
        createCheckIn(transaction, user, { gymId, gymName: gym.name, at, ...details });
        incrementTotal(transaction, gymId, date);
    });
}

export default { schema, rateLimit: { limit: 20, windowMs: HOUR_MS }, handler: checkIn };
