/** The live list behind the Activity badge: the `createdAt` of each unread row, newest first. */
import { limit, orderBy, where } from 'firebase/firestore';
import watchRecords from '../firebase/watchRecords.js';

/** The badge shows "99+" from this count on. */
const MAX_COUNT = 100;

export default function getUnreadActivityQuery(userId) {
    const constraints = [
        where('userId', '==', userId),
        where('isUnread', '==', true),
        orderBy('createdAt', 'desc'),
    ];
    return {
        queryKey: ['unreadActivityTimes'],
        pageSize: MAX_COUNT,
        toItem: ({ createdAt }) => createdAt,
        subscribe: (maxCount, observer) =>
            watchRecords('activities', [...constraints, limit(maxCount)], observer),
    };
}
