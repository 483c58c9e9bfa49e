/** Trigger: lists or unlists an author's posts when their privacy or status changes. */
import { chunk } from 'es-toolkit/array';
import { db } from '../runtime/firebase.js';
import { isEligibleAuthor, isEligiblePost } from './eligibility.js';
import syncExploreEntry from './syncExploreEntry.js';

const MAX_CONCURRENT_SYNCS = 50;

export default async function syncAuthorEntries({ id, before, after }) {
    if (!before || isEligibleAuthor(before) === isEligibleAuthor(after)) return;

    const { docs } = await db
        .collection('posts')
        .where('authorId', '==', id)
        .select('state', 'type', 'category')
        .get();
    const eligiblePosts = docs.filter((post) => isEligiblePost(post.data()));
    for (const posts of chunk(eligiblePosts, MAX_CONCURRENT_SYNCS)) {
        await Promise.all(posts.map((post) => syncExploreEntry(post.id)));
    }
}
