/** Calls `addWrite(batch, followerId)` for each approved follower, committing in batches. */
import { db } from '../runtime/firebase.js';

const BATCH_SIZE = 500;

export default async function writeForEachFollower(authorId, addWrite) {
    const query = db
        .collection('follows')
        .where('targetId', '==', authorId)
        .where('status', '==', 'active')
        .select('followerId')
        .limit(BATCH_SIZE);

    let { docs } = await query.get();
    while (docs.length > 0) {
        const batch = db.batch();
        docs.forEach((follow) => addWrite(batch, follow.get('followerId')));
        await batch.commit();
        if (docs.length < BATCH_SIZE) return;
        ({ docs } = await query.startAfter(docs.at(-1)).get());
    }
}
