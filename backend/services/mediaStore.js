/**
 * The app's MediaStore interface. An entry point supplies the adapter.
 *
 * upload(localUri, kind, { idempotencyKey, onProgress, signal }) -> Promise<{ id, url }>
 *     Binds the file to the signed-in member. `kind` is 'image', 'video' or 'audio';
 *     `onProgress` receives a fraction from 0 to 1. Ids are unguessable.
 *     While the file exists, this member's uploads with the same `idempotencyKey` resolve with it
 *     and store no second copy.
 * remove(id) -> Promise<void>
 *     Rejects unless the signed-in member uploaded the file.
 * getUrl(id) -> string | null
 */
import UserError from '../../functions/domain/UserError.js';

async function rejectAsUnconfigured() {
    throw new UserError('Photo and video storage is not set up for this app yet.');
}

export const unconfiguredMediaStore = {
    upload: rejectAsUnconfigured,
    remove: rejectAsUnconfigured,
    getUrl: () => null,
};
