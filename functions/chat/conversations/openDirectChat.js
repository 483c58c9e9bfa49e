/** Returns the one direct chat of the caller and another member, creating it on first use. */
import * as z from 'zod';
import { getDirectConversationId } from '../../domain/chat.js';
import { idSchema } from '../../domain/commonSchemas.js';
import { joinIds } from '../../domain/records.js';
import { HOUR_MS } from '../../domain/time.js';
import UserError from '../../domain/UserError.js';
import loadVisibleProfiles from '../../profiles/loadVisibleProfiles.js';
import enforceRateLimit from '../../runtime/enforceRateLimit.js';
import { db } from '../../runtime/firebase.js';
import loadRecord from '../../runtime/loadRecord.js';
import loadRecords from '../../runtime/loadRecords.js';
import { ignoreExistingDocument } from '../../runtime/writeConflicts.js';
import requireInboxEntry from '../inbox/requireInboxEntry.js';
import createConversation from './createConversation.js';

const NEW_CHAT_RATE_LIMIT = { limit: 100, windowMs: HOUR_MS };

const schema = z.object({ userId: idSchema });

/** The chat is a request for each member who does not follow the other. */
async function listPendingIds([first, second]) {
    const followIds = [joinIds(first.id, second.id), joinIds(second.id, first.id)];
    const follows = await loadRecords('follows', followIds);
    return [first.id, second.id].filter(
        (userId, index) => follows.get(followIds[index])?.status !== 'active',
    );
}

async function createDirectChat(id, profiles, { viewer, now }) {
    await enforceRateLimit(`createDirectChat:${viewer.id}`, NEW_CHAT_RATE_LIMIT, now);
    const pendingIds = await listPendingIds(profiles);
    const batch = db.batch();
    createConversation(batch, { id, kind: 'direct', profiles, pendingIds }, now);
    // The other member may have created it concurrently.
    await batch.commit().catch(ignoreExistingDocument);
}

async function openDirectChat({ userId }, context) {
    const { viewer } = context;
    const conversationId = getDirectConversationId(viewer.id, userId);
    const [profiles, conversation] = await Promise.all([
        loadVisibleProfiles([viewer.id, userId], viewer),
        loadRecord('conversations', conversationId),
    ]);
    if (profiles.size < 2) {
        throw new UserError("You can't message this account.", { code: 'not-found' });
    }
    if (!conversation) await createDirectChat(conversationId, [...profiles.values()], context);
    return requireInboxEntry(conversationId, viewer);
}

export default { schema, handler: openDirectChat };
