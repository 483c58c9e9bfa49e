/** Merges outbox entries into the messages that the listener delivered. */
import { sortBy, unionBy } from 'es-toolkit';

/**
 * Returns the entries to show as pending. A sent entry leaves the outbox just before the listener
 * delivers its message, so it is kept from `previousEntries` until then.
 */
export function listUndeliveredEntries({ previousEntries, queuedEntries, deliveredMessages }) {
    const deliveredIds = new Set(deliveredMessages.map(({ id }) => id));
    const isDelivered = ({ id }) => deliveredIds.has(id);
    // After a long burst, an entry's message may be older than the listener's limit reaches.
    const isSuperseded = ({ lane, sequence }) =>
        previousEntries.some(
            (other) => other.lane === lane && other.sequence > sequence && isDelivered(other),
        );

    const retainedEntries = previousEntries.filter(
        (entry) => entry.state === 'pending' && !isSuperseded(entry),
    );
    const entries = unionBy(queuedEntries, retainedEntries, ({ id }) => id);
    return sortBy(entries, ['sequence']).filter((entry) => !isDelivered(entry));
}

/** It holds only what a row shows, so storing or retrying the entry does not render the row again. */
export function toPendingMessage(outboxEntry, senderId) {
    const { id, queuedAt, payload, files, state } = outboxEntry;
    return {
        ...payload.message,
        id,
        senderId,
        media: payload.upload,
        createdAt: queuedAt,
        isQueued: true,
        localFileName: files[0]?.name,
        failedEntry: state === 'failed' ? outboxEntry : null,
    };
}

export function applyQueuedEdits(message, queuedEdits, userId) {
    const findEdit = (type) =>
        queuedEdits.findLast((entry) => entry.type === type && entry.id === message.id);
    const unsend = findEdit('unsend');
    if (unsend) return { ...message, deletedAt: unsend.queuedAt, reactions: {} };
    const reaction = findEdit('reaction');
    if (!reaction) return message;
    return { ...message, reactions: { ...message.reactions, [userId]: reaction.payload.emoji } };
}
