/**
 * In a transaction: adds each of two members to the other's `blockedIds`, or removes them.
 * Call it after the transaction's other reads and before its other writes.
 */
import { db } from '../runtime/firebase.js';
import { addBlockedId, removeBlockedId } from './blockedIdShards.js';

export default async function setPairBlocked(transaction, { blockerId, blockedId }, isBlocked) {
    const [blockerRelations, blockedRelations] = await transaction.getAll(
        db.doc(`relations/${blockerId}`),
        db.doc(`relations/${blockedId}`),
    );
    const updateBlockedIds = isBlocked ? addBlockedId : removeBlockedId;
    updateBlockedIds(transaction, blockerRelations, blockedId);
    updateBlockedIds(transaction, blockedRelations, blockerId);
}
