/** Creates a group. The app chooses `conversationId`, so that a repeated call creates only one. */
import * as z from 'zod';
import { addedMemberIdsSchema, groupNameSchema } from '../../domain/chatSchemas.js';
import { HOUR_MS } from '../../domain/time.js';
import { db } from '../../runtime/firebase.js';
import loadRecord from '../../runtime/loadRecord.js';
import { getConversationRef } from '../chatRefs.js';
import createConversation from '../conversations/createConversation.js';
import requireInboxEntry from '../inbox/requireInboxEntry.js';
import addNotice from '../messages/addNotice.js';
import { requireContactProfiles } from './contacts.js';
import loadBlockedPairIds from './loadBlockedPairIds.js';

const schema = z.object({
    conversationId: z.uuid(),
    name: groupNameSchema,
    memberIds: addedMemberIdsSchema,
});

async function createGroup({ conversationId, name, memberIds }, { viewer, now }) {
    const [ownProfile, contactProfiles, blockedPairIds] = await Promise.all([
        loadRecord('profiles', viewer.id),
        requireContactProfiles(memberIds, viewer),
        loadBlockedPairIds(memberIds, memberIds),
    ]);
    const profiles = [ownProfile, ...contactProfiles];
    const group = { id: conversationId, kind: 'group', name, profiles, blockedPairIds };

    await db.runTransaction(async (transaction) => {
        if ((await transaction.get(getConversationRef(conversationId))).exists) return;
        createConversation(transaction, group, now);
        addNotice(transaction, { conversationId, senderId: viewer.id, event: 'created' });
    });
    return requireInboxEntry(conversationId, viewer);
}

export default { schema, rateLimit: { limit: 30, windowMs: HOUR_MS }, handler: createGroup };
