/** Copies a stored file so that its owner cannot delete it. Reports of one file share one copy. */
import { join } from 'node:path';
import { FORMAT_VERSION } from '../domain/records.js';
import { db } from '../runtime/firebase.js';
import withTemporaryDirectory from '../video/withTemporaryDirectory.js';

export const MODERATION_OWNER_ID = 'moderation';

async function uploadCopy(mediaId, mediaStore) {
    const metadata = await mediaStore.getMetadata(mediaId);
    if (!metadata) return null;

    return withTemporaryDirectory(async (directory) => {
        const filePath = join(directory, 'file');
        await mediaStore.download(mediaId, filePath);
        const { kind, contentType } = metadata;
        const copy = await mediaStore.upload(filePath, {
            ownerId: MODERATION_OWNER_ID,
            kind,
            contentType,
        });
        return copy.id;
    });
}

/** Returns the copy's media id, or null if the file no longer exists. */
export default async function copyReportedFile(mediaId, { services: { mediaStore }, now }) {
    const ref = db.doc(`reportedFiles/${mediaId}`);
    const candidateId = (await ref.get()).get('copyId') ?? (await uploadCopy(mediaId, mediaStore));
    if (!candidateId) return null;

    const savedId = await db.runTransaction(async (transaction) => {
        const copyId = (await transaction.get(ref)).get('copyId') ?? candidateId;
        transaction.set(ref, { v: FORMAT_VERSION, copyId, lastReportedAt: new Date(now) });
        return copyId;
    });
    // A simultaneous report saved its copy first.
    if (savedId !== candidateId) await mediaStore.remove(candidateId);
    return savedId;
}
