/** Trigger: reading a chat clears its unread count, and leaving it deletes vanished messages. */
import { isPresenceActive } from '../../domain/chat.js';
import refreshInbox from '../inbox/refreshInbox.js';
import deleteVanishedMessages from './deleteVanishedMessages.js';

export default async function handlePresenceChange({ before, after }, context) {
    if (!after) return;
    if (after.readAt > (before?.readAt ?? 0)) {
        await refreshInbox({ conversationId: after.conversationId, reader: after }, context);
    }

    // A killed app can return after its lease has ended but before the sweeper has run.
    const hasLeaseEnded = before?.isPresent && !isPresenceActive(before, after.heartbeatAt);
    if (!after.isPresent) await deleteVanishedMessages(after, context);
    else if (hasLeaseEnded) await deleteVanishedMessages(before, context, after.heartbeatAt);
}
