/** Uploads the result of preparePhoto now, outside the outbox. Returns its photo reference. */
import { memoize } from 'es-toolkit/function';
import uuid from 'react-native-uuid';
import uploadFile from './uploadFile.js';

// A form that is submitted again skips a finished upload, and repeats a failed one under its key.
const referencesByPhoto = new WeakMap();
const getIdempotencyKey = memoize(() => uuid.v4());

const uploadImage = (uri) => uploadFile(uri, 'image', { idempotencyKey: getIdempotencyKey(uri) });

export default async function uploadPhoto(photo) {
    if (!referencesByPhoto.has(photo)) {
        const { uri, thumbnailUri, width, height } = photo;
        const [id, thumbnailId] = await Promise.all([uri, thumbnailUri].map(uploadImage));
        referencesByPhoto.set(photo, { id, thumbnailId, width, height });
    }
    return referencesByPhoto.get(photo);
}
