/** The live list of the member's newest match documents, which signals a match or an unmatch. */
import { limit, orderBy, where } from 'firebase/firestore';
import watchRecords from '../firebase/watchRecords.js';

const PAGE_SIZE = 20;

export default function getRecentMatchesQuery(userId) {
    const constraints = [
        where('userIds', 'array-contains', userId),
        where('state', '==', 'active'),
        orderBy('createdAt', 'desc'),
    ];
    return {
        queryKey: ['recentMatches'],
        pageSize: PAGE_SIZE,
        subscribe: (maxCount, observer) =>
            watchRecords('matches', [...constraints, limit(maxCount)], observer),
        meta: { persist: false },
    };
}
