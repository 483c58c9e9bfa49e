/** Trigger: deletes the Activity between the members of a new block, which clears its badge. */
import listDirections from '../blocks/listDirections.js';
import loadCurrentBlock from '../blocks/loadCurrentBlock.js';
import deleteByQuery from '../runtime/deleteByQuery.js';
import { db } from '../runtime/firebase.js';

export default async function deleteBlockedActivity(change) {
    const block = await loadCurrentBlock(change);
    if (!block) return;
    for (const [userId, actorId] of listDirections(block)) {
        await deleteByQuery(
            db
                .collection('activities')
                .where('userId', '==', userId)
                .where('actorId', '==', actorId),
        );
    }
}
