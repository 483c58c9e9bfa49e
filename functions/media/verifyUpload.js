/** Returns a stored file's metadata after checking its uploader, kind and size. */
import UserError from '../domain/UserError.js';

export default async function verifyUpload({ id, kind, maxBytes }, ownerId, { services }) {
    const metadata = await services.mediaStore.getMetadata(id);
    if (metadata?.ownerId !== ownerId || metadata.kind !== kind) {
        throw new UserError("We couldn't find that upload. Choose the file again.");
    }
    if (metadata.byteLength > maxBytes) throw new UserError('That file is too large.');
    return metadata;
}
