/** Clears the notice that tells the caller that a moderator removed something of theirs. */
import * as z from 'zod';
import { db } from '../runtime/firebase.js';

async function acknowledgeRemoval(_input, { viewer }) {
    if (viewer.removalNotice) await db.doc(`users/${viewer.id}`).update({ removalNotice: null });
}

export default { schema: z.object({}), handler: acknowledgeRemoval };
