/** Returns a message if the viewer is in its chat and is shown it, and null otherwise. */
import { isMessageVisible } from '../../domain/chat.js';
import { toRecord } from '../../domain/records.js';
import loadRecord from '../../runtime/loadRecord.js';
import { getInboxEntryRef } from '../chatRefs.js';

export default async function loadVisibleMessage(messageId, viewer) {
    const message = await loadRecord('messages', messageId);
    if (!message || message.deletedAt || message.kind === 'notice') return null;
    const inboxEntry = toRecord(await getInboxEntryRef(message.conversationId, viewer.id).get());
    return inboxEntry && isMessageVisible(message, inboxEntry) ? message : null;
}
