/** Removes a trainer's affiliation with the caller's gym, and bars linking it again for a period. */
import * as z from 'zod';
import { idSchema } from '../../domain/commonSchemas.js';
import { FORMAT_VERSION, joinIds } from '../../domain/records.js';
import { DAY_MS } from '../../domain/time.js';
import { RELINK_DELAY_DAYS } from '../../domain/trainerSchemas.js';
import { db } from '../../runtime/firebase.js';
import requireGymAccount from '../requireGymAccount.js';
import removeAffiliation from './removeAffiliation.js';

async function removeTrainer({ userId }, { viewer, now }) {
    requireGymAccount(viewer);
    const affiliation = { gymId: viewer.id, trainerId: userId };
    await db.runTransaction(async (transaction) => {
        if (!(await removeAffiliation(transaction, affiliation))) return;
        transaction.set(db.doc(`removedAffiliations/${joinIds(viewer.id, userId)}`), {
            v: FORMAT_VERSION,
            ...affiliation,
            expiresAt: new Date(now + RELINK_DELAY_DAYS * DAY_MS),
        });
    });
}

export default { schema: z.object({ userId: idSchema }), handler: removeTrainer };
