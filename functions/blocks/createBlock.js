/** Blocks a member: hides the pair from each other and deletes their follows, atomically. */
import { randomUUID } from 'node:crypto';
import { FORMAT_VERSION, joinIds } from '../domain/records.js';
import { db } from '../runtime/firebase.js';
import listDirections from './listDirections.js';
import setPairBlocked from './setPairBlocked.js';

/** With a `displayName`, the blocker's list shows that name and nothing of the profile. */
export default async function createBlock({ blockerId, blockedId, displayName = null }, { now }) {
    const ref = db.doc(`blocks/${joinIds(blockerId, blockedId)}`);
    const block = {
        v: FORMAT_VERSION,
        blockerId,
        blockedId,
        displayName,
        rowId: randomUUID(),
        createdAt: new Date(now),
    };
    await db.runTransaction(async (transaction) => {
        if ((await transaction.get(ref)).exists) return;

        await setPairBlocked(transaction, block, true);
        transaction.create(ref, block);
        for (const userIds of listDirections(block)) {
            transaction.delete(db.doc(`follows/${joinIds(...userIds)}`));
        }
    });
}
