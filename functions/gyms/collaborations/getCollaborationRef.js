/** Returns the reference of the one collaboration between two accounts, given in either order. */
import { getPairId } from '../../domain/chat.js';
import { db } from '../../runtime/firebase.js';

export default function getCollaborationRef(userId, otherId) {
    return db.collection('collaborations').doc(getPairId(userId, otherId));
}
