/** Removes an attachment that has no message, or a view-once photo that every recipient has closed. */
import { isMessageVisible } from '../../domain/chat.js';
import { toRecord } from '../../domain/records.js';
import loadRecord from '../../runtime/loadRecord.js';
import { queryByConversation } from '../chatRefs.js';
import removeAttachment from './removeAttachment.js';

async function isAttachmentInUse({ id, type, claims }, now) {
    const message = await loadRecord('messages', id);
    if (!message?.media) return false;
    if (type !== 'viewOnce') return true;

    const { docs } = await queryByConversation('inboxEntries', message.conversationId).get();
    return docs
        .map(toRecord)
        .filter((entry) => entry.userId !== message.senderId && isMessageVisible(message, entry))
        .some(({ userId }) => !claims[userId] || claims[userId].expiresAt > now);
}

export default async function removeAttachmentIfUnused(attachment, context) {
    if (await isAttachmentInUse(attachment, context.now)) return;
    await removeAttachment(attachment.id, context);
}
