/** Removes only the photos that one save replaced, so a concurrent save keeps its own. */
import { difference } from 'es-toolkit/array';
import removeMedia from './removeMedia.js';

const listFileIds = (photos) =>
    photos.flatMap((photo) => (photo ? [photo.id, photo.thumbnailId] : []));

export default async function removeReplacedPhotos(previousPhotos, photos, context) {
    const replacedIds = difference(listFileIds(previousPhotos), listFileIds(photos));
    await Promise.all(replacedIds.map((id) => removeMedia(id, context)));
}
