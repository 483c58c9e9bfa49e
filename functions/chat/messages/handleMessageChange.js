/** Trigger: keeps inbox entries and files in step with messages that are sent, unsent or deleted. */
import { messageBodySchema } from '../../domain/chatSchemas.js';
import loadRecord from '../../runtime/loadRecord.js';
import { ignoreConflict } from '../../runtime/writeConflicts.js';
import removeAttachment from '../attachments/removeAttachment.js';
import markAccepted from '../conversations/markAccepted.js';
import refreshInbox from '../inbox/refreshInbox.js';

/** Covers a message that was queued before its sender learned that vanish mode was on. */
async function applyVanishMode(ref, message, conversation) {
    if (
        conversation?.vanish &&
        !message.vanish &&
        message.createdAt > conversation.vanishChangedAt
    ) {
        await ref.update({ vanish: true }).catch(ignoreConflict);
    }
}

export default async function handleMessageChange({ id, ref, before, after, changedAt }, context) {
    const { conversationId, senderId } = after ?? before;
    const isCreated = !before;
    const isRemoved = !after || Boolean(after.deletedAt);

    if (isCreated && !messageBodySchema.safeParse(after.body).success) {
        await ref.delete();
    } else if (isCreated) {
        const conversation = await loadRecord('conversations', conversationId);
        await Promise.all([
            markAccepted(conversation, senderId, changedAt.toMillis()),
            applyVanishMode(ref, after, conversation),
        ]);
        await refreshInbox({ conversationId, changedAt }, context);
    } else if (isRemoved) {
        if (before.media) await removeAttachment(id, context);
        await refreshInbox({ conversationId, changedAt }, context);
    }
}
