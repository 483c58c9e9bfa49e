/** Makes positions/{userId} match the member's settings. Only the server reads that document. */
import { randomUUID } from 'node:crypto';
import { getParentCell } from '../domain/grid.js';
import { FORMAT_VERSION, toRecord } from '../domain/records.js';
import { db } from '../runtime/firebase.js';

const COLLECTION_NAMES = ['positions', 'users', 'datingProfiles'];

/**
 * Deletes the position unless the member is active with discovery or dating on. Idempotent.
 * @param newCell The member's new grid cell. If omitted, the stored cell is kept.
 */
export default async function syncPosition(userId, newCell) {
    const refs = COLLECTION_NAMES.map((name) => db.collection(name).doc(userId));
    const [positionRef] = refs;

    await db.runTransaction(async (transaction) => {
        const [stored, user, datingProfile] = (await transaction.getAll(...refs)).map(toRecord);
        const cell = newCell ?? stored?.cell;
        const isNeeded = user?.status === 'active' && (user.discoverable || datingProfile?.enabled);

        if (!cell || !isNeeded) {
            if (stored) transaction.delete(positionRef);
        } else if (cell !== stored?.cell || user.discoverable !== stored.discoverable) {
            transaction.set(positionRef, {
                v: FORMAT_VERSION,
                cell,
                parentCell: getParentCell(cell),
                discoverable: user.discoverable,
                sortKey: randomUUID(),
            });
        }
    });
}
