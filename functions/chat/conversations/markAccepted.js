/** Moves a direct chat out of a member's Requests, if it is there. */
import { without } from 'es-toolkit';
import updateConversation from './updateConversation.js';

/**
 * @param conversation The stored conversation, or null if there is none.
 * @param acceptedAt The commit time, in ms, of the follow or message that accepts. An event that is
 * delivered late accepts nothing if a block came after it.
 */
export default async function markAccepted(conversation, userId, acceptedAt = Infinity) {
    const canAccept = ({ pendingIds, blockedAt = 0 }) =>
        pendingIds.includes(userId) && acceptedAt > blockedAt;

    if (!conversation || !canAccept(conversation)) return;
    await updateConversation(conversation.id, (current) =>
        canAccept(current) ? { pendingIds: without(current.pendingIds, userId) } : null,
    );
}
