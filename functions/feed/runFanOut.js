/**
 * Copies a published post's id to its author's followers' timelines, then deletes the job.
 * An author with too many followers switches to pull mode: feeds merge their posts on read.
 */
import deleteByQuery from '../runtime/deleteByQuery.js';
import { db } from '../runtime/firebase.js';
import loadRecord from '../runtime/loadRecord.js';
import addTimelineEntry from './addTimelineEntry.js';
import setPullAuthor from './setPullAuthor.js';
import writeForEachFollower from './writeForEachFollower.js';

export const MAX_FAN_OUT_FOLLOWERS = 5000;

async function switchToPullMode(authorId) {
    const profileRef = db.doc(`profiles/${authorId}`);
    // Set first, so that a follow made during the loop registers itself.
    await profileRef.update({ feedMode: 'switching' });
    await writeForEachFollower(authorId, (batch, userId) => {
        setPullAuthor(batch, { userId, authorId, isPulled: true });
    });
    await profileRef.update({ feedMode: 'pull' });
}

async function deliverPost(job) {
    const author = await loadRecord('profiles', job.authorId);
    if (!author || author.feedMode === 'pull') return;

    if (author.feedMode === 'switching' || author.followerCount > MAX_FAN_OUT_FOLLOWERS) {
        await switchToPullMode(author.id);
    } else {
        await writeForEachFollower(author.id, (batch, userId) =>
            addTimelineEntry(batch, userId, job),
        );
    }
}

export default async function runFanOut(postId) {
    const job = await loadRecord('fanOutJobs', postId);
    if (!job) return;

    await deliverPost(job);
    const wasDeletedMeanwhile = !(await loadRecord('posts', postId));
    if (wasDeletedMeanwhile) {
        await deleteByQuery(db.collection('timelineEntries').where('postId', '==', postId));
    }
    await db.doc(`fanOutJobs/${postId}`).delete();
}
