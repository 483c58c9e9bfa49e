/** Adds an author's recent posts to a member's timeline, or removes them, to match their follow. */
import { FieldValue } from 'firebase-admin/firestore';
import { joinIds, toRecord } from '../domain/records.js';
import deleteByQuery from '../runtime/deleteByQuery.js';
import { db } from '../runtime/firebase.js';
import loadRecord from '../runtime/loadRecord.js';
import { ignoreMissingDocument } from '../runtime/writeConflicts.js';
import addTimelineEntry from './addTimelineEntry.js';
import setPullAuthor from './setPullAuthor.js';

const BACKFILL_POST_COUNT = 60;

async function loadIsFollowing(userId, authorId) {
    return (await loadRecord('follows', joinIds(userId, authorId)))?.status === 'active';
}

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
    await db
        .doc(`users/${userId}`)
        .update({ timelineVersion: FieldValue.increment(1) })
        .catch(ignoreMissingDocument);
}

/** Applies the stored follow, and repeats if it changed meanwhile. */
export default async function syncTimelineAuthor(userId, authorId) {
    let isFollowing = await loadIsFollowing(userId, authorId);
    let appliedState;
    while (appliedState !== isFollowing) {
        await (isFollowing ? addAuthor(userId, authorId) : removeAuthor(userId, authorId));
        appliedState = isFollowing;
        isFollowing = await loadIsFollowing(userId, authorId);
    }
    await incrementTimelineVersion(userId);
}
