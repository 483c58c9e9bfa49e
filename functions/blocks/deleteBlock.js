/** Deletes a block. The pair stays hidden while the opposite block exists. */
import { joinIds } from '../domain/records.js';
import { db } from '../runtime/firebase.js';
import setPairBlocked from './setPairBlocked.js';

export default async function deleteBlock({ blockerId, blockedId }) {
    await db.runTransaction(async (transaction) => {
        const opposite = await transaction.get(db.doc(`blocks/${joinIds(blockedId, blockerId)}`));
        if (!opposite.exists) await setPairBlocked(transaction, { blockerId, blockedId }, false);
        transaction.delete(db.doc(`blocks/${joinIds(blockerId, blockedId)}`));
    });
}
