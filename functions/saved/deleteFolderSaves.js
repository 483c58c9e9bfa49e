/** Trigger: deletes a deleted folder's saves. A transaction spares one that is moved meanwhile. */
import { db } from '../runtime/firebase.js';
import querySavedItems from './querySavedItems.js';

const BATCH_SIZE = 500;

export default async function deleteFolderSaves({ before, after }) {
    if (after) return;

    const query = querySavedItems(before).select().limit(BATCH_SIZE);
    let deletedCount;
    do {
        deletedCount = await db.runTransaction(async (transaction) => {
            const { docs } = await transaction.get(query);
            docs.forEach((save) => transaction.delete(save.ref));
            return docs.length;
        });
    } while (deletedCount === BATCH_SIZE);
}
