/** Deletes a conversation with its messages and files. Safe to rerun after a failure. */
import deleteByQuery from '../runtime/deleteByQuery.js';
import removeAttachment from './attachments/removeAttachment.js';
import { getConversationRef, queryByConversation } from './chatRefs.js';

export default async function removeConversation(conversationId, context) {
    // Without these two, no member can read the chat or add to it.
    await getConversationRef(conversationId).delete();
    await deleteByQuery(queryByConversation('inboxEntries', conversationId));

    const { docs } = await queryByConversation('messageAttachments', conversationId).select().get();
    await Promise.all([
        ...docs.map(({ id }) => removeAttachment(id, context)),
        deleteByQuery(queryByConversation('messages', conversationId)),
        deleteByQuery(queryByConversation('presences', conversationId)),
    ]);
}
