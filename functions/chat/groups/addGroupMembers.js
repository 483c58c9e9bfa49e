/** Adds the caller's friends or matches to a group, up to its size limit. */
import { difference, union, unionBy } from 'es-toolkit';
import * as z from 'zod';
import {
    addedMemberIdsSchema,
    GROUP_FULL_MESSAGE,
    MAX_GROUP_MEMBERS,
} from '../../domain/chatSchemas.js';
import { idSchema } from '../../domain/commonSchemas.js';
import { HOUR_MS } from '../../domain/time.js';
import UserError from '../../domain/UserError.js';
import toParticipant from '../conversations/toParticipant.js';
import addNotice from '../messages/addNotice.js';
import { requireContactProfiles } from './contacts.js';
import loadBlockedPairIds from './loadBlockedPairIds.js';
import updateGroup from './updateGroup.js';

const schema = z.object({ conversationId: idSchema, memberIds: addedMemberIdsSchema });

async function addGroupMembers({ conversationId, memberIds: requestedIds }, { viewer }) {
    const profiles = await requireContactProfiles(requestedIds, viewer);

    await updateGroup(conversationId, viewer, async (group, transaction) => {
        const memberIds = union(group.memberIds, requestedIds);
        const addedIds = difference(memberIds, group.memberIds);
        if (addedIds.length === 0) return null;
        if (memberIds.length > MAX_GROUP_MEMBERS) throw new UserError(GROUP_FULL_MESSAGE);

        const pairIds = await loadBlockedPairIds(addedIds, union(group.participantIds, addedIds));
        addNotice(transaction, {
            conversationId,
            senderId: viewer.id,
            event: 'added',
            subjectIds: addedIds,
        });
        return {
            memberIds,
            participants: unionBy(group.participants, profiles.map(toParticipant), ({ id }) => id),
            blockedPairIds: union(group.blockedPairIds, pairIds),
        };
    });
}

export default { schema, rateLimit: { limit: 60, windowMs: HOUR_MS }, handler: addGroupMembers };
