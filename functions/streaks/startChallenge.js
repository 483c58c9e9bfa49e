/** Starts a challenge today. Simultaneous starts serialize on the caller's streak document. */
import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import { addChallenge, CHALLENGE_LENGTHS } from '../domain/challenges.js';
import { utcOffsetSchema } from '../domain/commonSchemas.js';
import { HOUR_MS, toLocalDate } from '../domain/time.js';
import { db } from '../runtime/firebase.js';
import loadStreak from './loadStreak.js';
import saveStreak from './saveStreak.js';

const schema = z.object({
    lengthDays: z.literal(CHALLENGE_LENGTHS, 'Choose one of the challenge lengths.'),
    utcOffsetMin: utcOffsetSchema,
});

async function startChallenge({ lengthDays, utcOffsetMin }, { viewer, now }) {
    const fields = { id: randomUUID(), lengthDays, createdAt: now };
    await db.runTransaction(async (transaction) => {
        const streak = await loadStreak(transaction, viewer.id);
        saveStreak(transaction, addChallenge(streak, fields, toLocalDate(now, utcOffsetMin)));
    });
    return { challengeId: fields.id };
}

export default { schema, rateLimit: { limit: 20, windowMs: HOUR_MS }, handler: startChallenge };
