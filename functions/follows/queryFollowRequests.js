/** Builds the query of the requests that wait for a member's approval. */
import { db } from '../runtime/firebase.js';

export default function queryFollowRequests(userId) {
    return db
        .collection('follows')
        .where('targetId', '==', userId)
        .where('status', '==', 'requested');
}
