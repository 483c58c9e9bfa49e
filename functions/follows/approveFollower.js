/** Approves a member's request to follow the caller. */
import * as z from 'zod';
import { idSchema } from '../domain/commonSchemas.js';
import { joinIds } from '../domain/records.js';
import UserError from '../domain/UserError.js';
import { db } from '../runtime/firebase.js';

const schema = z.object({ userId: idSchema });

async function approveFollower({ userId }, { viewer, now }) {
    await db.runTransaction(async (transaction) => {
        const follow = await transaction.get(db.doc(`follows/${joinIds(userId, viewer.id)}`));
        if (!follow.exists)
            throw new UserError('That request was cancelled.', { code: 'not-found' });
        if (follow.get('status') === 'requested') {
            transaction.update(follow.ref, { status: 'active', approvedAt: new Date(now) });
        }
    });
}

export default { schema, handler: approveFollower };
