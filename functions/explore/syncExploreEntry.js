/**
 * Makes a post's Explore entry match the current post and author. It rereads after each write
 * until they agree, so it is order-independent without locking a post that is being liked.
 */
import { isEqual } from 'es-toolkit/predicate';
import { FORMAT_VERSION } from '../domain/records.js';
import { db } from '../runtime/firebase.js';
import loadRecord from '../runtime/loadRecord.js';
import { ignoreConflict } from '../runtime/writeConflicts.js';
import { isEligibleAuthor, isEligiblePost } from './eligibility.js';
import getExploreScore from './getExploreScore.js';

async function buildEntry(snapshot) {
    const post = await loadRecord('posts', snapshot.id);
    if (!isEligiblePost(post)) return undefined;
    if (!isEligibleAuthor(await loadRecord('profiles', post.authorId))) return undefined;

    // A score never falls, so a post cannot cross a page cursor downward and be listed twice.
    const score = Math.max(getExploreScore(post), snapshot.get('score') ?? 0);
    return { v: FORMAT_VERSION, authorId: post.authorId, category: post.category, score };
}

function writeIfUnchanged({ ref, exists, updateTime }, entry) {
    if (!exists) return ref.create(entry);
    const precondition = { lastUpdateTime: updateTime };
    return entry ? ref.update(entry, precondition) : ref.delete(precondition);
}

export default async function syncExploreEntry(postId) {
    const snapshot = await db.doc(`exploreEntries/${postId}`).get();
    const entry = await buildEntry(snapshot);
    if (isEqual(entry, snapshot.data())) return;

    await writeIfUnchanged(snapshot, entry).catch(ignoreConflict);
    await syncExploreEntry(postId);
}
