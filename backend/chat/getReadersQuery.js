/** The live presences of the members who have read furthest in a conversation. */
import watchRecords from '../firebase/watchRecords.js';

const MAX_READERS = 5;

export default function getReadersQuery(conversationId) {
    const filters = [['conversationId', '==', conversationId]];
    return {
        queryKey: ['readers', conversationId],
        pageSize: MAX_READERS,
        subscribe: (maxCount, observer) =>
            watchRecords('presences', { filters, orderField: 'readAt', maxCount }, observer),
    };
}
