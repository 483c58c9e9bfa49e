/** References and queries for the chat collections. */
import { joinIds } from '../domain/records.js';
import { db } from '../runtime/firebase.js';

export const getConversationRef = (id) => db.collection('conversations').doc(id);
export const getMessageRef = (id) => db.collection('messages').doc(id);
export const getAttachmentRef = (messageId) => db.collection('messageAttachments').doc(messageId);

export function getInboxEntryRef(conversationId, userId) {
    return db.collection('inboxEntries').doc(joinIds(conversationId, userId));
}

export function queryByConversation(collectionName, conversationId) {
    return db.collection(collectionName).where('conversationId', '==', conversationId);
}

/** Matches the conversations that the member is in or has left. */
export function queryConversationsOf(userId) {
    return db.collection('conversations').where('participantIds', 'array-contains', userId);
}
