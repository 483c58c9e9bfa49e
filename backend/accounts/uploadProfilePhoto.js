/** Uploads a prepared photo once, however many times its form is submitted. */
import uploadPhoto from '../media/uploadPhoto.js';

const uploadedPhotos = new WeakMap();

export default async function uploadProfilePhoto(preparedPhoto) {
    if (!uploadedPhotos.has(preparedPhoto)) {
        uploadedPhotos.set(preparedPhoto, await uploadPhoto(preparedPhoto));
    }
    return uploadedPhotos.get(preparedPhoto);
}
