/** Removes one of the caller's followers, or declines their request. They are not notified. */
import * as z from 'zod';
import { idSchema } from '../domain/commonSchemas.js';
import { joinIds } from '../domain/records.js';
import { db } from '../runtime/firebase.js';

const schema = z.object({ userId: idSchema });

async function removeFollower({ userId }, { viewer }) {
    await db.doc(`follows/${joinIds(userId, viewer.id)}`).delete();
}

export default { schema, handler: removeFollower };
