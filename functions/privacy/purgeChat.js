/** Removes a deleted member from the chat documents that other members keep. */
import { without } from 'es-toolkit';
import { FieldPath, FieldValue } from 'firebase-admin/firestore';
import removeViewedAttachments from '../chat/attachments/removeViewedAttachments.js';
import { getAttachmentRef } from '../chat/chatRefs.js';
import updateConversation from '../chat/conversations/updateConversation.js';
import refreshInbox from '../chat/inbox/refreshInbox.js';
import removeConversation from '../chat/removeConversation.js';
import { ignoreMissingDocument } from '../runtime/writeConflicts.js';

export async function removeReaction({ ref }, userId) {
    await ref
        .update(
            new FieldPath('reactions', userId),
            FieldValue.delete(),
            'reactorIds',
            FieldValue.arrayRemove(userId),
        )
        .catch(ignoreMissingDocument);
}

export async function removeView({ id, ref }, userId) {
    await getAttachmentRef(id)
        .update(new FieldPath('claims', userId), FieldValue.delete())
        .catch(ignoreMissingDocument);
    await ref.update({ viewedBy: FieldValue.arrayRemove(userId) }).catch(ignoreMissingDocument);
}

export async function removeFromNotice(notice, userId) {
    const subjectIds = without(notice.get('subjectIds'), userId);
    if (subjectIds.length === 0) await notice.ref.delete();
    else await notice.ref.update({ subjectIds }).catch(ignoreMissingDocument);
}

async function removeFromGroup(conversationId, userId, context) {
    await refreshInbox({ conversationId }, context);
    await updateConversation(conversationId, ({ memberIds, participants, blockedPairIds }) => ({
        memberIds: without(memberIds, userId),
        participants: participants.filter(({ id }) => id !== userId),
        blockedPairIds: blockedPairIds.filter((pairId) => !pairId.split('_').includes(userId)),
    }));
    await removeViewedAttachments(conversationId, context);
}

/** A group continues while it has another member. Any other chat is deleted for both members. */
export async function removeFromConversation(conversation, userId, context) {
    const { kind, memberIds } = conversation.data();
    if (kind === 'group' && without(memberIds, userId).length > 0) {
        await removeFromGroup(conversation.id, userId, context);
    } else {
        await removeConversation(conversation.id, context);
    }
}
