/** Runs updateConversation on a group, after checking that the viewer is one of its members. */
import { CHAT_UNAVAILABLE_MESSAGE } from '../../domain/chatSchemas.js';
import UserError from '../../domain/UserError.js';
import updateConversation from '../conversations/updateConversation.js';
import requireInboxEntry from '../inbox/requireInboxEntry.js';

export default async function updateGroup(conversationId, viewer, getChanges) {
    // A missing conversation and someone else's get the same refusal.
    await requireInboxEntry(conversationId, viewer);
    return updateConversation(conversationId, (conversation, transaction) => {
        if (conversation.kind !== 'group' || !conversation.memberIds.includes(viewer.id)) {
            throw new UserError(CHAT_UNAVAILABLE_MESSAGE, { code: 'not-found' });
        }
        return getChanges(conversation, transaction);
    });
}
