/** The live list of a conversation's messages, newest first. */
import { limit, orderBy, where } from 'firebase/firestore';
import watchRecords from '../firebase/watchRecords.js';

const PAGE_SIZE = 30;

export default function getMessagesQuery({ id, historyStartsAt }) {
    const constraints = [
        where('conversationId', '==', id),
        where('createdAt', '>=', new Date(historyStartsAt)),
        orderBy('createdAt', 'desc'),
    ];
    return {
        queryKey: ['messages', id, historyStartsAt],
        pageSize: PAGE_SIZE,
        // The server compares whole milliseconds.
        toItem: (message) => ({ ...message, createdAt: Math.floor(message.createdAt) }),
        isCacheable: (message) => !message.vanish,
        subscribe: (maxCount, observer) =>
            watchRecords('messages', [...constraints, limit(maxCount)], observer),
    };
}
