/** A match's id is its sorted pair of member ids, so a pair can have only one. */
import { getPairId } from '../../domain/chat.js';
import { db } from '../../runtime/firebase.js';

export default function getMatchRef(userIds) {
    return db.doc(`matches/${getPairId(...userIds)}`);
}
