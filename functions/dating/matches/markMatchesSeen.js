/** Records that the caller was shown every match made up to `seenUntil`, in ms. */
import * as z from 'zod';
import { HOUR_MS } from '../../domain/time.js';
import { db } from '../../runtime/firebase.js';
import { ignoreMissingDocument } from '../../runtime/writeConflicts.js';

async function markMatchesSeen({ seenUntil }, { viewer }) {
    await db
        .doc(`datingProfiles/${viewer.id}`)
        .update({ matchesSeenUntil: seenUntil })
        .catch(ignoreMissingDocument);
}

export default {
    schema: z.object({ seenUntil: z.int().min(0) }),
    rateLimit: { limit: 120, windowMs: HOUR_MS },
    handler: markMatchesSeen,
};
