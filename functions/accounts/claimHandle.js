/** Reserves a handle inside a transaction. Call it after the transaction's other reads. */
import { HANDLE_TAKEN_MESSAGE } from '../domain/accountSchemas.js';
import { FORMAT_VERSION } from '../domain/records.js';
import UserError from '../domain/UserError.js';
import getHandleRef from './getHandleRef.js';

export default async function claimHandle(transaction, handle, userId) {
    const ref = getHandleRef(handle);
    const claim = await transaction.get(ref);
    if (claim.exists && claim.get('userId') !== userId) {
        throw new UserError(HANDLE_TAKEN_MESSAGE, { code: 'already-exists', field: 'handle' });
    }
    transaction.set(ref, { v: FORMAT_VERSION, userId });
}
