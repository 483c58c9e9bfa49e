/** Returns the document that records who holds a handle. */
import { db } from '../runtime/firebase.js';

export default function getHandleRef(handle) {
    // The prefix keeps handles such as "__x__" from being reserved Firestore ids.
    return db.doc(`handles/@${handle}`);
}
