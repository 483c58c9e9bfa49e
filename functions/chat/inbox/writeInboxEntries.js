/** Projects a conversation onto one inbox entry per member. The rules treat an entry as membership. */
import { difference, partition } from 'es-toolkit';
import { getPairId } from '../../domain/chat.js';
import { FORMAT_VERSION } from '../../domain/records.js';
import { getInboxEntryRef } from '../chatRefs.js';

const NEW_ENTRY_FIELDS = {
    v: FORMAT_VERSION,
    isMuted: false,
    lastMessage: null,
    unreadCount: 0,
    historyStartsAt: new Date(0),
    readAt: 0,
    notifiedAt: 0,
};

/** A one-to-one chat has no entries while a block, ban or deletion separates its members. */
function listEntryOwnerIds({ kind, memberIds, participants, blockedPairIds }) {
    const isSeparated = blockedPairIds.length > 0 || participants.some(({ isActive }) => !isActive);
    return kind !== 'group' && isSeparated ? [] : memberIds;
}

function buildEntryFields(conversation, userId) {
    const { id, kind, name, vanish, memberIds, pendingIds, blockedPairIds } = conversation;
    const [visible, hidden] = partition(
        conversation.participants.filter((participant) => participant.id !== userId),
        (other) => other.isActive && !blockedPairIds.includes(getPairId(userId, other.id)),
    );
    const [members, formerMembers] = partition(
        visible.map(({ isActive, ...summary }) => summary),
        (other) => memberIds.includes(other.id),
    );
    return {
        conversationId: id,
        userId,
        kind,
        name,
        vanish,
        members,
        formerMembers,
        hiddenUserIds: hidden.map((other) => other.id),
        isRequest: pendingIds.includes(userId),
        isTextOnly: pendingIds.some((pendingId) => pendingId !== userId),
    };
}

/** @param before The conversation before this write, or null when it is new. */
export default function writeInboxEntries(transaction, { before, after, newEntryFields }) {
    const previousOwnerIds = before ? listEntryOwnerIds(before) : [];
    const ownerIds = listEntryOwnerIds(after);

    for (const userId of difference(previousOwnerIds, ownerIds)) {
        transaction.delete(getInboxEntryRef(after.id, userId));
    }
    for (const userId of ownerIds) {
        const ref = getInboxEntryRef(after.id, userId);
        const fields = buildEntryFields(after, userId);
        if (previousOwnerIds.includes(userId)) transaction.update(ref, fields);
        else transaction.set(ref, { ...NEW_ENTRY_FIELDS, ...newEntryFields, ...fields });
    }
}
