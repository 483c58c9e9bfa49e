/** Creates a queued post as pending, then waits for the server to publish or reject it. */
import uuid from 'react-native-uuid';
import UserError from '../../functions/domain/UserError.js';
import queryClient from '../cache/queryClient.js';
import callAction from '../firebase/callAction.js';
import createRecord from '../firebase/createRecord.js';
import deleteRecord from '../firebase/deleteRecord.js';
import fetchRecord from '../firebase/fetchRecord.js';
import watchRecord from '../firebase/watchRecord.js';

function waitUntilProcessed(path, signal) {
    return new Promise((resolve, reject) => {
        const unsubscribe = watchRecord(
            path,
            (post) => {
                if (post?.state !== 'pending') resolve(post);
            },
            reject,
        );
        signal.addEventListener('abort', unsubscribe);
    });
}

/** Deleting the post deletes its uploads, so Retry needs new upload keys and a new receipt. */
async function withdrawRejectedPost(path, { files, mediaIds, saveChanges }) {
    await callAction('media', 'discardUploads', { mediaIds });
    const resetFile = (file) => ({ ...file, idempotencyKey: uuid.v4(), mediaId: null });
    await saveChanges({ files: files.map(resetFile), receiptId: uuid.v4() });
    await deleteRecord(path);
}

export default async function sendPost(entry) {
    const { id, userId, payload, mediaIds, signal } = entry;
    const path = `posts/${id}`;
    const media = payload.media.map(({ fileIndex, thumbnailIndex, ...item }) => ({
        ...item,
        id: mediaIds[fileIndex],
        thumbnailId: mediaIds[thumbnailIndex] ?? null,
    }));
    const fields = { ...payload, media, authorId: userId, state: 'pending' };
    const isNew = await createRecord(path, fields, entry);
    const wasDeleted = !isNew && (await fetchRecord(path)) === null;
    if (wasDeleted || signal.aborted) return;

    const post = await waitUntilProcessed(path, signal);
    if (post?.state === 'rejected') {
        await withdrawRejectedPost(path, entry);
        throw new UserError(post.rejectionReason);
    }
    queryClient.invalidateQueries({ queryKey: ['posts'] });
}
