/** Reserves a handle inside a transaction. Call it after the transaction's other reads. */
import { FORMAT_VERSION } from '../domain/records.js';
import UserError from '../domain/UserError.js';
import { db } from '../runtime/firebase.js';

export default async function claimHandle(transaction, handle, userId) {
    // The prefix keeps handles such as "__x__" from being reserved Firestore ids.
    const ref = db.doc(`handles/@${handle}`);
    const claim = await transaction.get(ref);
    if (claim.exists && claim.get('userId') !== userId) {
        throw new UserError('That handle is taken.', { code: 'already-exists', field: 'handle' });
    }
    transaction.set(ref, { v: FORMAT_VERSION, userId });
}
