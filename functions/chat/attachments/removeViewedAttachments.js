/** Rechecks a conversation's opened view-once photos after it has lost a recipient. */
import { toRecord } from '../../domain/records.js';
import { queryByConversation } from '../chatRefs.js';
import removeAttachmentIfUnused from './removeAttachmentIfUnused.js';

export default async function removeViewedAttachments(conversationId, context) {
    const { docs } = await queryByConversation('messageAttachments', conversationId)
        .where('type', '==', 'viewOnce')
        .get();
    const removals = docs
        .map(toRecord)
        .filter(({ claims }) => Object.keys(claims).length > 0)
        .map((attachment) => removeAttachmentIfUnused(attachment, context));
    await Promise.all(removals);
}
