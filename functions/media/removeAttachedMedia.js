/** Removes the files attached to a document, except `keptIds`. */
import { db } from '../runtime/firebase.js';

export default async function removeAttachedMedia({ parentPath, keptIds = [] }, { services }) {
    const { docs } = await db.collection('media').where('parentPath', '==', parentPath).get();
    const removals = docs
        .filter(({ id }) => !keptIds.includes(id))
        .map(async ({ id, ref }) => {
            // The record is deleted last, so that a retry still finds the file.
            await services.mediaStore.remove(id);
            await ref.delete();
        });
    await Promise.all(removals);
}
