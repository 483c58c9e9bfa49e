/** Trigger: adds an author's recent posts to a new follower's timeline, or removes them. */
import { FieldValue } from 'firebase-admin/firestore';
import { toRecord } from '../domain/records.js';
import deleteByQuery from '../runtime/deleteByQuery.js';
import { db } from '../runtime/firebase.js';
import loadRecord from '../runtime/loadRecord.js';
import addTimelineEntry from './addTimelineEntry.js';
import setPullAuthor from './setPullAuthor.js';

const BACKFILL_POST_COUNT = 60;

const isActive = (follow) => follow?.status === 'active';

async function addAuthor(userId, authorId) {
    const author = await loadRecord('profiles', authorId);
    const batch = db.batch();
    if (author?.feedMode) {
        setPullAuthor(batch, { userId, authorId, isPulled: true });
    } else {
        const { docs } = await db
            .collection('posts')
            .where('authorId', '==', authorId)
            .where('state', '==', 'published')
            .orderBy('publishedAt', 'desc')
            .limit(BACKFILL_POST_COUNT)
            .get();
        docs.forEach((post) => addTimelineEntry(batch, userId, toRecord(post)));
    }
    await batch.commit();
}

async function removeAuthor(userId, authorId) {
    const relations = await loadRecord('relations', userId);
    if (relations?.pullAuthorIds?.includes(authorId)) {
        const batch = db.batch();
        setPullAuthor(batch, { userId, authorId, isPulled: false });
        await batch.commit();
    }
    await deleteByQuery(
        db
            .collection('timelineEntries')
            .where('userId', '==', userId)
            .where('authorId', '==', authorId),
    );
}

/** The app listens to the User document, and refetches Home when this version changes. */
async function incrementTimelineVersion(userId) {
    if (!(await loadRecord('users', userId))) return;
    await db.doc(`users/${userId}`).update({ timelineVersion: FieldValue.increment(1) });
}

export default async function syncTimelineWithFollow({ id, before, after }) {
    if (isActive(before) === isActive(after)) return;
    const { followerId, targetId } = after ?? before;

    // Apply the stored state rather than the event's, and repeat if it changed meanwhile.
    let isFollowing = isActive(await loadRecord('follows', id));
    let appliedState;
    while (appliedState !== isFollowing) {
        await (isFollowing ? addAuthor(followerId, targetId) : removeAuthor(followerId, targetId));
        appliedState = isFollowing;
        isFollowing = isActive(await loadRecord('follows', id));
    }
    await incrementTimelineVersion(followerId);
}
