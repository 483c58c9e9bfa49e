/** Removes a message's files from the store, then the record of them. */
import removeAttachedMedia from '../../media/removeAttachedMedia.js';
import { getAttachmentRef } from '../chatRefs.js';

export default async function removeAttachment(messageId, context) {
    const ref = getAttachmentRef(messageId);
    await removeAttachedMedia({ parentPath: ref.path }, context);
    await ref.delete();
}
