/** Accepts an invitation or request that the caller received. */
import * as z from 'zod';
import { idSchema } from '../../domain/commonSchemas.js';
import { toRecord } from '../../domain/records.js';
import UserError from '../../domain/UserError.js';
import { db } from '../../runtime/firebase.js';
import getCollaborationRef from './getCollaborationRef.js';
import syncCollaborationActivity from './syncCollaborationActivity.js';

async function acceptCollaboration({ userId }, context) {
    const { viewer } = context;
    const ref = getCollaborationRef(viewer.id, userId);
    const collaboration = await db.runTransaction(async (transaction) => {
        const stored = toRecord(await transaction.get(ref));
        if (stored?.senderId !== userId || viewer.blockedIds.has(userId)) {
            throw new UserError('That request is no longer open.', { code: 'not-found' });
        }
        transaction.update(ref, { status: 'accepted' });
        return stored;
    });
    await syncCollaborationActivity(collaboration, context);
}

export default { schema: z.object({ userId: idSchema }), handler: acceptCollaboration };
