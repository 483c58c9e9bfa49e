/** The live list behind the Activity badge: the `createdAt` of each unread row, newest first. */
import watchRecords from '../firebase/watchRecords.js';

/** The badge shows "99+" from this count on. */
const MAX_COUNT = 100;

export default function getUnreadActivityQuery(userId) {
    const filters = [
        ['userId', '==', userId],
        ['isUnread', '==', true],
    ];
    return {
        queryKey: ['unreadActivityTimes'],
        pageSize: MAX_COUNT,
        toItem: ({ createdAt }) => createdAt,
        subscribe: (maxCount, observer) =>
            watchRecords('activities', { filters, orderField: 'createdAt', maxCount }, observer),
    };
}
