/** A message's exact position in its chat. Messages that share a time are ordered by id. */
const MICROSECONDS_PER_MS = 1000;

/** The server compares whole milliseconds, while Firestore orders by microseconds. */
export function toMessage(record) {
    return {
        ...record,
        createdAt: Math.floor(record.createdAt),
        createdAtMicros: Math.round(record.createdAt * MICROSECONDS_PER_MS),
    };
}

export function isOlderThan(message, other) {
    return message.createdAtMicros === other.createdAtMicros
        ? message.id < other.id
        : message.createdAtMicros < other.createdAtMicros;
}
