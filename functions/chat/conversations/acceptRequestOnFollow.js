/** Trigger: following a member accepts their message request. */
import { getDirectConversationId } from '../../domain/chat.js';
import loadRecord from '../../runtime/loadRecord.js';
import markAccepted from './markAccepted.js';

export default async function acceptRequestOnFollow({ after: follow, changedAt }) {
    if (follow?.status !== 'active') return;
    const { followerId, targetId } = follow;
    const conversationId = getDirectConversationId(followerId, targetId);
    const conversation = await loadRecord('conversations', conversationId);
    await markAccepted(conversation, followerId, changedAt.toMillis());
}
