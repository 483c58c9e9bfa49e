/** Changes to a conversation. Each needs a connection. */
import callAction from '../firebase/callAction.js';
import { cacheConversation } from './conversationQueries.js';

export async function openDirectChat(userId) {
    return cacheConversation(await callAction('chat', 'openDirectChat', { userId }));
}

export function acceptRequest(conversationId) {
    return callAction('chat', 'acceptRequest', { conversationId });
}

export function deleteRequest(conversationId) {
    return callAction('chat', 'deleteRequest', { conversationId });
}

export function setVanishMode(conversationId, vanish) {
    return callAction('chat', 'setVanishMode', { conversationId, vanish });
}

export function setConversationMuted({ id: conversationId }, isMuted) {
    return callAction('chat', 'setMuted', { conversationId, isMuted });
}
