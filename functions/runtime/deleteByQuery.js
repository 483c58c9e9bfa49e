/** Deletes every document that matches a query, in batches. Safe to rerun after a failure. */
import { db } from './firebase.js';

const BATCH_SIZE = 500;

export default async function deleteByQuery(query) {
    let deletedCount;
    do {
        const { docs } = await query.select().limit(BATCH_SIZE).get();
        if (docs.length === 0) return;
        const batch = db.batch();
        docs.forEach((snapshot) => batch.delete(snapshot.ref));
        await batch.commit();
        deletedCount = docs.length;
    } while (deletedCount === BATCH_SIZE);
}
