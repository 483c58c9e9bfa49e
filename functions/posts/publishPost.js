/** Trigger: publishes a pending post, credits the streak day and fans it out, or rejects it. */
import { FieldValue } from 'firebase-admin/firestore';
import { toRecord } from '../domain/records.js';
import { STORY_LIFETIME_MS } from '../domain/stories.js';
import { getCreditedDate } from '../domain/streak.js';
import { MINUTE_MS } from '../domain/time.js';
import UserError from '../domain/UserError.js';
import runFanOut from '../feed/runFanOut.js';
import startFanOut from '../feed/startFanOut.js';
import resolveCollaborator from '../gyms/collaborations/resolveCollaborator.js';
import { db } from '../runtime/firebase.js';
import creditActiveDate from '../streaks/creditActiveDate.js';
import preparePost from './preparePost.js';
import removeUnusedPostMedia from './removeUnusedPostMedia.js';

/** Ends the retries of a post whose processing keeps failing, such as by running out of memory. */
export const PUBLISH_DEADLINE_MS = 30 * MINUTE_MS;

/** Runs `update` in a transaction if the post is still pending. */
function updateIfPending(ref, update) {
    return db.runTransaction(async (transaction) => {
        if ((await transaction.get(ref)).get('state') === 'pending') await update(transaction);
    });
}

async function commitPost(ref, post, context) {
    const content = await preparePost(post, context);
    const isStory = post.type === 'story';
    const collaboratorIds = isStory ? [] : content.collaboratorIds;
    return updateIfPending(ref, async (transaction) => {
        const collaboratorFields = await resolveCollaborator(
            transaction,
            post.authorId,
            collaboratorIds,
        );
        await creditActiveDate(transaction, post.authorId, getCreditedDate(post, context.now));
        startFanOut(transaction, { ...post, isStory, publishedAt: context.now });
        transaction.update(ref, {
            ...content,
            ...collaboratorFields,
            state: 'published',
            isStory,
            publishedAt: new Date(context.now),
            ...(isStory && { expiresAt: new Date(post.createdAt + STORY_LIFETIME_MS) }),
            likeCount: 0,
            commentCount: 0,
            // Viewers must not learn the author's time zone.
            tappedAt: FieldValue.delete(),
            utcOffsetMin: FieldValue.delete(),
        });
    });
}

async function commitBeforeDeadline(snapshot, submittedAt, context) {
    if (snapshot.readTime.toMillis() - submittedAt.toMillis() > PUBLISH_DEADLINE_MS) {
        throw new UserError("We couldn't finish publishing this. Try again.");
    }
    await commitPost(snapshot.ref, toRecord(snapshot), context);
}

function rejectPost(ref, error) {
    if (!(error instanceof UserError)) throw error;
    return updateIfPending(ref, (transaction) => {
        transaction.update(ref, { state: 'rejected', rejectionReason: error.message });
    });
}

export default async function publishPost({ id, ref, after, changedAt }, context) {
    if (after?.state !== 'pending') return;

    // A repeated delivery carries the old snapshot, and must not transcode the video again.
    const snapshot = await ref.get();
    if (snapshot.get('state') === 'pending') {
        await commitBeforeDeadline(snapshot, changedAt, context).catch((error) =>
            rejectPost(ref, error),
        );
    }
    await Promise.all([runFanOut(id), removeUnusedPostMedia(id, context)]);
}
