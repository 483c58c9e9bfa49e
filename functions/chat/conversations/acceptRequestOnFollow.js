/** Trigger: following a member accepts their message request. */
import { getDirectConversationId } from '../../domain/chat.js';
import markAccepted from './markAccepted.js';

export default async function acceptRequestOnFollow({ after: follow }) {
    if (follow?.status !== 'active') return;
    const { followerId, targetId } = follow;
    await markAccepted(getDirectConversationId(followerId, targetId), followerId);
}
