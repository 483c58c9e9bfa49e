/** Listens to a range of the messages that the member may read, newest first. */
import watchRecords from '../firebase/watchRecords.js';

const MICROSECONDS_PER_SECOND = 1e6;
const NANOSECONDS_PER_MICROSECOND = 1e3;

function toCursor({ createdAtMicros, id }) {
    const seconds = Math.floor(createdAtMicros / MICROSECONDS_PER_SECOND);
    const nanoseconds = (createdAtMicros % MICROSECONDS_PER_SECOND) * NANOSECONDS_PER_MICROSECOND;
    return { value: { seconds, nanoseconds }, id };
}

/** The range starts after `previousMessage`, and ends at `lastMessage` or else at `maxCount`. */
export default function watchMessages(
    conversation,
    { previousMessage, lastMessage, maxCount },
    observer,
) {
    const queryOptions = {
        filters: [
            ['conversationId', '==', conversation.id],
            ['createdAt', '>=', new Date(conversation.historyStartsAt)],
        ],
        orderField: 'createdAt',
        cursor: previousMessage && toCursor(previousMessage),
        endCursor: lastMessage && toCursor(lastMessage),
        maxCount,
    };
    return watchRecords('messages', queryOptions, observer);
}
