/** Deletes a conversation with its messages and files. Safe to rerun after a failure. */
import deleteByQuery from '../runtime/deleteByQuery.js';
import removeAttachment from './attachments/removeAttachment.js';
import { getConversationRef, queryByConversation } from './chatRefs.js';
import updateConversation from './conversations/updateConversation.js';

export default async function removeConversation(conversationId, context) {
    // This deletes the inbox entries, so that no one can read the chat or add to it.
    await updateConversation(conversationId, () => ({ memberIds: [] }));

    const { docs } = await queryByConversation('messageAttachments', conversationId).select().get();
    await Promise.all([
        ...docs.map(({ id }) => removeAttachment(id, context)),
        deleteByQuery(queryByConversation('messages', conversationId)),
        deleteByQuery(queryByConversation('presences', conversationId)),
    ]);
    // The conversation is deleted last, so that a rerun still finds it.
    await getConversationRef(conversationId).delete();
}
