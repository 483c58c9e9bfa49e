/** Uploads a file that the server made and attaches it to `parentPath`. Returns its media id. */
import attachMedia from './attachMedia.js';

/** @param type `{ kind, contentType }` */
export default async function storeFile(filePath, type, { ownerId, parentPath }, context) {
    const { mediaStore } = context.services;
    const { id } = await mediaStore.upload(filePath, { ownerId, ...type });
    try {
        const files = [{ id, kind: type.kind, maxBytes: Infinity }];
        await attachMedia({ files, ownerId, parentPath }, context);
        return id;
    } catch (error) {
        // No clean-up can find a file that is attached to no document.
        await mediaStore.remove(id);
        throw error;
    }
}
