/** Removes a message request and its history for the recipient only. The sender is not told. */
import { FieldValue } from 'firebase-admin/firestore';
import * as z from 'zod';
import { idSchema } from '../../domain/commonSchemas.js';
import { getInboxEntryRef } from '../chatRefs.js';
import requireInboxEntry from '../inbox/requireInboxEntry.js';

const schema = z.object({ conversationId: idSchema });

async function deleteRequest({ conversationId }, { viewer }) {
    const { isRequest, activityAt } = await requireInboxEntry(conversationId, viewer);
    if (!isRequest || !activityAt) return;
    await getInboxEntryRef(conversationId, viewer.id).update({
        historyStartsAt: new Date(activityAt + 1),
        activityAt: FieldValue.delete(),
        lastMessage: null,
        unreadCount: 0,
    });
}

export default { schema, handler: deleteRequest };
