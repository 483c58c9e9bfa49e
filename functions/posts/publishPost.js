/** Trigger: publishes a pending post, credits the streak day and fans it out, or rejects it. */
import { FieldValue } from 'firebase-admin/firestore';
import { getCreditedDate } from '../domain/streak.js';
import UserError from '../domain/UserError.js';
import runFanOut from '../feed/runFanOut.js';
import startFanOut from '../feed/startFanOut.js';
import removeAttachedMedia from '../media/removeAttachedMedia.js';
import { db } from '../runtime/firebase.js';
import creditActiveDate from '../streaks/creditActiveDate.js';
import preparePost from './preparePost.js';

/** Runs `update` in a transaction if the post is still pending. Returns the state it had. */
function updateIfPending(ref, update) {
    return db.runTransaction(async (transaction) => {
        const state = (await transaction.get(ref)).get('state') ?? 'deleted';
        if (state === 'pending') await update(transaction);
        return state;
    });
}

async function commitPost(ref, post, context) {
    const content = await preparePost(post, context);
    const isStory = post.type === 'story';
    return updateIfPending(ref, async (transaction) => {
        await creditActiveDate(transaction, post.authorId, getCreditedDate(post, context.now));
        startFanOut(transaction, { ...post, isStory, publishedAt: context.now });
        transaction.update(ref, {
            ...content,
            state: 'published',
            isStory,
            publishedAt: new Date(context.now),
            likeCount: 0,
            commentCount: 0,
            // Viewers must not learn the author's time zone.
            tappedAt: FieldValue.delete(),
            utcOffsetMin: FieldValue.delete(),
        });
    });
}

function rejectPost(ref, error) {
    if (!(error instanceof UserError)) throw error;
    return updateIfPending(ref, (transaction) => {
        transaction.update(ref, { state: 'rejected', rejectionReason: error.message });
    });
}

export default async function publishPost({ ref, after: post }, context) {
    if (post?.state !== 'pending') return;

    const previousState = await commitPost(ref, post, context).catch((error) =>
        rejectPost(ref, error),
    );
    if (previousState === 'deleted') await removeAttachedMedia({ parentPath: ref.path }, context);
    await runFanOut(post.id);
}
