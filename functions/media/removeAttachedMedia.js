/** Removes the files attached to a document, except `keptIds`. */
import { db } from '../runtime/firebase.js';
import removeMedia from './removeMedia.js';

export default async function removeAttachedMedia({ parentPath, keptIds = [] }, context) {
    const { docs } = await db.collection('media').where('parentPath', '==', parentPath).get();
    const unusedMedia = docs.filter(({ id }) => !keptIds.includes(id));
    await Promise.all(unusedMedia.map(({ id }) => removeMedia(id, context)));
}
