/** Uploads an entry's files, skipping those an earlier attempt finished. Returns their ids. */
import { omit } from 'es-toolkit/object';
import UserError from '../../functions/domain/UserError.js';
import localFiles from '../device/localFiles.js';
import uploadFile from '../media/uploadFile.js';
import outboxStore from './outboxStore.js';

export function clearProgress({ sequence }) {
    outboxStore.setState(({ progress }) => ({ progress: omit(progress, [sequence]) }));
}

function setProgress({ sequence }, fraction) {
    outboxStore.setState(({ progress }) => ({ progress: { ...progress, [sequence]: fraction } }));
}

export default async function uploadEntryFiles(entry, { signal, saveChanges }) {
    const files = [...entry.files];
    for (const [index, file] of files.entries()) {
        if (file.mediaId) continue;
        const uri = await localFiles.getUri(file.name);
        if (!uri) throw new UserError('The file is no longer on this phone.');
        if (signal.aborted) throw new Error('The outbox stopped before the upload started.');

        // The name is the key until an operation asks for a new copy by setting another.
        const { idempotencyKey = file.name } = file;
        const onProgress = (fraction) => setProgress(entry, (index + fraction) / files.length);
        files[index] = {
            ...file,
            mediaId: await uploadFile(uri, file.kind, { idempotencyKey, onProgress, signal }),
        };
        await saveChanges({ files: [...files] });
    }
    return files.map((file) => file.mediaId);
}
