/** Uploads the result of preparePhoto now, outside the outbox. Returns its photo reference. */
import uploadFile from './uploadFile.js';

export default async function uploadPhoto({ uri, thumbnailUri, width, height }) {
    const [id, thumbnailId] = await Promise.all([
        uploadFile(uri, 'image'),
        uploadFile(thumbnailUri, 'image'),
    ]);
    return { id, thumbnailId, width, height };
}
