/** Moves a direct chat out of a member's Requests, if it is there. */
import { without } from 'es-toolkit';
import { getInboxEntryRef } from '../chatRefs.js';
import updateConversation from './updateConversation.js';

export default async function markAccepted(conversationId, userId) {
    const inboxEntry = await getInboxEntryRef(conversationId, userId).get();
    if (!inboxEntry.get('isRequest')) return;
    await updateConversation(conversationId, ({ pendingIds }) =>
        pendingIds.includes(userId) ? { pendingIds: without(pendingIds, userId) } : null,
    );
}
