/** Lists the two files of a photo reference in the form that attachMedia takes. */
import { MAX_PHOTO_BYTES, MAX_THUMBNAIL_BYTES } from '../domain/mediaLimits.js';

export default function listPhotoFiles({ id, thumbnailId }) {
    return [
        { id, kind: 'image', maxBytes: MAX_PHOTO_BYTES },
        { id: thumbnailId, kind: 'image', maxBytes: MAX_THUMBNAIL_BYTES },
    ];
}
