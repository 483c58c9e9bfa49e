/** The live list of the member's newest match documents, which signals a match or an unmatch. */
import watchRecords from '../firebase/watchRecords.js';

const PAGE_SIZE = 20;

export default function getRecentMatchesQuery(userId) {
    const filters = [
        ['userIds', 'array-contains', userId],
        ['state', '==', 'active'],
    ];
    return {
        queryKey: ['recentMatches'],
        pageSize: PAGE_SIZE,
        subscribe: (maxCount, observer) =>
            watchRecords('matches', { filters, orderField: 'createdAt', maxCount }, observer),
        meta: { persist: false },
    };
}
