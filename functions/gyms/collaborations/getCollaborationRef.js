/** Returns the reference of the one collaboration between two accounts, given in either order. */
import { joinIds } from '../../domain/records.js';
import { db } from '../../runtime/firebase.js';

export default function getCollaborationRef(userId, otherId) {
    return db.collection('collaborations').doc(joinIds(...[userId, otherId].sort()));
}
