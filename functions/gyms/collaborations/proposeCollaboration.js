/** Sends a gym's invitation or a creator's request. If the other party sent one too, accepts it. */
import * as z from 'zod';
import { idSchema } from '../../domain/commonSchemas.js';
import { FORMAT_VERSION, toRecord } from '../../domain/records.js';
import { HOUR_MS } from '../../domain/time.js';
import UserError from '../../domain/UserError.js';
import loadVisibleProfiles from '../../profiles/loadVisibleProfiles.js';
import { db } from '../../runtime/firebase.js';
import getCollaborationRef from './getCollaborationRef.js';
import getCollaborationState from './getCollaborationState.js';
import syncCollaborationActivity from './syncCollaborationActivity.js';

async function loadParties(userId, viewer) {
    const other = (await loadVisibleProfiles([userId], viewer)).get(userId);
    if (!other) throw new UserError('This account is unavailable.', { code: 'not-found' });

    const [gym, creator] = viewer.type === 'gym' ? [viewer, other] : [other, viewer];
    if (gym.type !== 'gym' || creator.type === 'gym') {
        throw new UserError('A collaboration is between a gym and a member or trainer.');
    }
    return { gymId: gym.id, creatorId: creator.id };
}

async function proposeCollaboration({ userId }, context) {
    const { viewer, now } = context;
    const proposal = {
        v: FORMAT_VERSION,
        ...(await loadParties(userId, viewer)),
        senderId: viewer.id,
        status: 'pending',
        createdAt: new Date(now),
    };
    const ref = getCollaborationRef(viewer.id, userId);
    const collaboration = await db.runTransaction(async (transaction) => {
        const stored = toRecord(await transaction.get(ref));
        const state = getCollaborationState(stored, viewer.id);
        if (state === 'none') transaction.create(ref, proposal);
        if (state !== 'received') return stored ?? proposal;

        transaction.update(ref, { status: 'accepted' });
        return { ...stored, status: 'accepted' };
    });
    await syncCollaborationActivity(collaboration, context);
    return { state: getCollaborationState(collaboration, viewer.id) };
}

export default {
    schema: z.object({ userId: idSchema }),
    rateLimit: { limit: 30, windowMs: HOUR_MS },
    handler: proposeCollaboration,
};
