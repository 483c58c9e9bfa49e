/** Uploads the result of preparePhoto now, outside the outbox. Returns its photo reference. */
import uploadFile from './uploadFile.js';

// A form that is submitted again does not upload its photo again.
const referencesByPhoto = new WeakMap();

export default async function uploadPhoto(photo) {
    if (!referencesByPhoto.has(photo)) {
        const { uri, thumbnailUri, width, height } = photo;
        const [id, thumbnailId] = await Promise.all([
            uploadFile(uri, 'image'),
            uploadFile(thumbnailUri, 'image'),
        ]);
        referencesByPhoto.set(photo, { id, thumbnailId, width, height });
    }
    return referencesByPhoto.get(photo);
}
