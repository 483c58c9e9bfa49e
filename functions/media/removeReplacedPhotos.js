/** Removes only the photos that one save replaced, so a concurrent save keeps its own. */
import { compact, difference } from 'es-toolkit/array';
import listPhotoFiles from './listPhotoFiles.js';
import removeMedia from './removeMedia.js';

const listFileIds = (photos) =>
    compact(photos)
        .flatMap(listPhotoFiles)
        .map((file) => file.id);

export default async function removeReplacedPhotos(previousPhotos, photos, context) {
    const replacedIds = difference(listFileIds(previousPhotos), listFileIds(photos));
    await Promise.all(replacedIds.map((id) => removeMedia(id, context)));
}
