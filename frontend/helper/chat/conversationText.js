/** The titles, previews and receipts that describe a conversation. */
import {
    describeMessage,
    findParticipant,
    getSenderName,
    joinNames,
} from '../../../functions/domain/messageText.js';
import { isolateText } from '../joinLabels.js';

const MAX_READER_NAMES = 2;

export function getConversationTitle({ name, members }) {
    return name ?? members[0].name;
}

export function getConversationSubtitle({ kind, members }) {
    if (kind !== 'group') return members[0].handle;
    return members.length === 0 ? 'Only you' : `${members.length + 1} members`;
}

export function getConversationPreview(conversation) {
    const { kind, lastMessage, userId } = conversation;
    if (!lastMessage) return kind === 'match' ? 'You matched. Say hello.' : 'No messages';

    const description = describeMessage(lastMessage, conversation);
    const needsSender = kind === 'group' || lastMessage.senderId === userId;
    if (lastMessage.kind === 'notice' || !needsSender) return description;
    return `${isolateText(getSenderName(lastMessage.senderId, conversation))}: ${description}`;
}

/** Returns the receipt under the member's own last message. */
export function describeReceipt(message, presences, conversation) {
    const readerNames = presences
        .filter(({ readAt }) => readAt >= message.createdAt)
        .map(({ userId }) => findParticipant(userId, conversation)?.name)
        .filter(Boolean)
        .map(isolateText);
    if (readerNames.length === 0) return 'Sent';
    if (conversation.kind !== 'group') return 'Seen';

    const remainder = readerNames.length > MAX_READER_NAMES ? ['more'] : [];
    return `Seen by ${joinNames([...readerNames.slice(0, MAX_READER_NAMES), ...remainder])}`;
}

/** Returns `[{ userId, emoji }]`, without the reactions of hidden members. */
export function listReactions({ reactions = {} }, { hiddenUserIds }) {
    return Object.entries(reactions)
        .map(([userId, emoji]) => ({ userId, emoji }))
        .filter(({ userId, emoji }) => emoji && !hiddenUserIds.includes(userId));
}
