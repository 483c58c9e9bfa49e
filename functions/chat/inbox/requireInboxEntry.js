/** Returns the viewer's inbox entry for a conversation, or throws if they are not in it. */
import { CHAT_UNAVAILABLE_MESSAGE } from '../../domain/chatSchemas.js';
import { toRecord } from '../../domain/records.js';
import UserError from '../../domain/UserError.js';
import { getInboxEntryRef } from '../chatRefs.js';

export default async function requireInboxEntry(conversationId, viewer) {
    const inboxEntry = toRecord(await getInboxEntryRef(conversationId, viewer.id).get());
    if (!inboxEntry) throw new UserError(CHAT_UNAVAILABLE_MESSAGE, { code: 'not-found' });
    return inboxEntry;
}
