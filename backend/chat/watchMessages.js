/** Listens to a range of the messages that the member may read, newest first. */
import { compact } from 'es-toolkit';
import {
    documentId,
    endAt,
    limit,
    orderBy,
    startAfter,
    Timestamp,
    where,
} from 'firebase/firestore';
import watchRecords from '../firebase/watchRecords.js';

const MICROSECONDS_PER_SECOND = 1e6;
const NANOSECONDS_PER_MICROSECOND = 1e3;

function toCursorValues({ createdAtMicros, id }) {
    const seconds = Math.floor(createdAtMicros / MICROSECONDS_PER_SECOND);
    const nanoseconds = (createdAtMicros % MICROSECONDS_PER_SECOND) * NANOSECONDS_PER_MICROSECOND;
    return [new Timestamp(seconds, nanoseconds), id];
}

/** The range starts after `previousMessage`, and ends at `lastMessage` or else at `maxCount`. */
export default function watchMessages(
    conversation,
    { previousMessage, lastMessage, maxCount },
    observer,
) {
    const constraints = [
        where('conversationId', '==', conversation.id),
        where('createdAt', '>=', new Date(conversation.historyStartsAt)),
        orderBy('createdAt', 'desc'),
        orderBy(documentId(), 'desc'),
        previousMessage && startAfter(...toCursorValues(previousMessage)),
        lastMessage ? endAt(...toCursorValues(lastMessage)) : limit(maxCount),
    ];
    return watchRecords('messages', compact(constraints), observer);
}
