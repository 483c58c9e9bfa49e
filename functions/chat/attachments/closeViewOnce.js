/** Ends the lease that `requestId` holds on a view-once photo. The last close removes the file. */
import { FieldPath } from 'firebase-admin/firestore';
import loadRecord from '../../runtime/loadRecord.js';
import { ignoreConflict } from '../../runtime/writeConflicts.js';
import { getAttachmentRef } from '../chatRefs.js';
import openViewOnce from './openViewOnce.js';
import removeAttachmentIfUnused from './removeAttachmentIfUnused.js';

async function closeViewOnce({ messageId, requestId }, context) {
    const { viewer } = context;
    const attachment = await loadRecord('messageAttachments', messageId);
    if (attachment?.claims[viewer.id]?.requestId !== requestId) return;

    await getAttachmentRef(messageId)
        .update(new FieldPath('claims', viewer.id, 'expiresAt'), 0)
        .catch(ignoreConflict);
    // Read again, so that the later of two concurrent closes sees both.
    const updated = await loadRecord('messageAttachments', messageId);
    if (updated) await removeAttachmentIfUnused(updated, context);
}

export default { schema: openViewOnce.schema, handler: closeViewOnce };
