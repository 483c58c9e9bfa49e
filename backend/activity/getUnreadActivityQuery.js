/** The live query behind the Activity badge: `{ count, newestAt }` of the unread rows. */
import { collection, limit, onSnapshot, orderBy, query, where } from 'firebase/firestore';
import { getFirebase } from '../services/registry.js';

/** The badge shows "99+" from this count on. */
const MAX_COUNT = 100;

function watchUnreadActivity(userId, onUnread, onError) {
    const unreadQuery = query(
        collection(getFirebase().db, 'activities'),
        where('userId', '==', userId),
        where('isUnread', '==', true),
        orderBy('createdAt', 'desc'),
        limit(MAX_COUNT),
    );
    function reportUnread({ docs, metadata }) {
        if (metadata.fromCache) return;
        onUnread({ count: docs.length, newestAt: docs[0]?.get('createdAt').toMillis() ?? null });
    }
    return onSnapshot(unreadQuery, { includeMetadataChanges: true }, reportUnread, onError);
}

export default function getUnreadActivityQuery(userId) {
    return {
        queryKey: ['unreadActivity'],
        subscribe: (onUnread, onError) => watchUnreadActivity(userId, onUnread, onError),
    };
}
