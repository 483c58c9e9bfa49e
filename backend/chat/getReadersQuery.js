/** The live presences of the members who have read furthest in a conversation. */
import { limit, orderBy, where } from 'firebase/firestore';
import watchRecords from '../firebase/watchRecords.js';

const MAX_READERS = 5;

export default function getReadersQuery(conversationId) {
    const constraints = [where('conversationId', '==', conversationId), orderBy('readAt', 'desc')];
    return {
        queryKey: ['readers', conversationId],
        pageSize: MAX_READERS,
        subscribe: (maxCount, observer) =>
            watchRecords('presences', [...constraints, limit(maxCount)], observer),
    };
}
