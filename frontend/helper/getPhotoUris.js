/** Returns `{ uri, thumbnailUri }` of a stored photo reference or a newly prepared photo. */
import getMediaUrl from '../../backend/media/getMediaUrl.js';

export default function getPhotoUris(photo) {
    if (photo.uri) return photo;
    return { uri: getMediaUrl(photo.id), thumbnailUri: getMediaUrl(photo.thumbnailId) };
}
