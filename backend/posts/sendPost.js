/** Creates a queued post as pending, then waits for the server to publish or reject it. */
import UserError from '../../functions/domain/UserError.js';
import queryClient from '../cache/queryClient.js';
import createRecord from '../firebase/createRecord.js';
import deleteRecord from '../firebase/deleteRecord.js';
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

export default async function sendPost({ id, userId, payload, mediaIds, signal }) {
    const path = `posts/${id}`;
    const media = payload.media.map((item, index) => ({
        ...item,
        id: mediaIds[2 * index],
        thumbnailId: mediaIds[2 * index + 1],
    }));
    await createRecord(path, { ...payload, media, authorId: userId, state: 'pending' });
    if (signal.aborted) return;

    const post = await waitUntilProcessed(path, signal);
    if (post?.state === 'rejected') {
        await deleteRecord(path);
        throw new UserError(post.rejectionReason);
    }
    queryClient.invalidateQueries({ queryKey: ['posts'] });
}
