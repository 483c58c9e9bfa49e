/** Abandons the caller's active challenge. Repeating the call succeeds. */
import * as z from 'zod';
import { markChallengeAbandoned } from '../domain/challenges.js';
import { idSchema, utcOffsetSchema } from '../domain/commonSchemas.js';
import { toLocalDate } from '../domain/time.js';
import { db } from '../runtime/firebase.js';
import loadStreak from './loadStreak.js';
import saveStreak from './saveStreak.js';

const schema = z.object({ challengeId: idSchema, utcOffsetMin: utcOffsetSchema });

async function abandonChallenge({ challengeId, utcOffsetMin }, { viewer, now }) {
    const today = toLocalDate(now, utcOffsetMin);
    await db.runTransaction(async (transaction) => {
        const streak = await loadStreak(transaction, viewer.id);
        saveStreak(transaction, markChallengeAbandoned(streak, challengeId, today));
    });
}

export default { schema, handler: abandonChallenge };
