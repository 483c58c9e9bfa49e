/** Which messages a member sees and has read, and when vanishing messages are deleted. */
import { joinIds } from './records.js';
import { SECOND_MS } from './time.js';

export const PRESENCE_HEARTBEAT_MS = 25 * SECOND_MS;
export const PRESENCE_LEASE_MS = 60 * SECOND_MS;
export const TEXT_ONLY_MESSAGE = 'You can only send text until they accept your message request.';

/** Returns the same id for two members in either order. */
export function getPairId(firstUserId, secondUserId) {
    return joinIds(...[firstUserId, secondUserId].sort());
}

export function getDirectConversationId(firstUserId, secondUserId) {
    return joinIds('direct', getPairId(firstUserId, secondUserId));
}

/** Returns whether the owner of `inboxEntry` is shown `message`. */
export function isMessageVisible(message, inboxEntry) {
    return (
        message.createdAt >= inboxEntry.historyStartsAt &&
        !inboxEntry.hiddenUserIds.includes(message.senderId)
    );
}

export function isMessageUnread(message, { userId, readAt }) {
    const isCountable = message.kind !== 'notice' && !message.deletedAt;
    return isCountable && message.senderId !== userId && message.createdAt > readAt;
}

export function isPresenceActive({ isPresent, heartbeatAt }, now) {
    return isPresent && now - heartbeatAt < PRESENCE_LEASE_MS;
}

/** @param presences One `{ userId, isPresent, heartbeatAt, readAt }` for each member. */
export function shouldMessageVanish(message, presences, now) {
    const hasReadAndLeft = (presence) =>
        !isPresenceActive(presence, now) && !isMessageUnread(message, presence);
    return message.vanish && presences.every(hasReadAndLeft);
}

/** Fills in the optional fields, because the rules require every key of a message. */
export function buildMessage(fields) {
    return {
        kind: 'text',
        body: '',
        media: null,
        postId: null,
        replyToId: null,
        viewOnce: false,
        vanish: false,
        ...fields,
    };
}
