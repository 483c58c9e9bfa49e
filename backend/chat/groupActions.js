/** Changes to a group. Each needs a connection. */
import callAction from '../firebase/callAction.js';
import { cacheConversation } from './conversationQueries.js';

export async function createGroup(conversationId, { name, memberIds }) {
    const input = { conversationId, name, memberIds };
    return cacheConversation(await callAction('chat', 'createGroup', input));
}

export function renameGroup(conversationId, name) {
    return callAction('chat', 'renameGroup', { conversationId, name });
}

export function addGroupMembers(conversationId, memberIds) {
    return callAction('chat', 'addGroupMembers', { conversationId, memberIds });
}

export function leaveGroup(conversationId) {
    return callAction('chat', 'leaveGroup', { conversationId });
}
