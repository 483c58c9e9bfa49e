/** Trigger: lists or unlists an author's posts when their privacy or status changes. */
import { db } from '../runtime/firebase.js';
import runForEachDocument from '../runtime/runForEachDocument.js';
import { isEligibleAuthor, isEligiblePost } from './eligibility.js';
import syncExploreEntry from './syncExploreEntry.js';

export default async function syncAuthorEntries({ id, before, after }) {
    if (!before || isEligibleAuthor(before) === isEligibleAuthor(after)) return;

    const posts = db.collection('posts').where('authorId', '==', id);
    await runForEachDocument(posts.select('state', 'type', 'category'), async (post) => {
        if (isEligiblePost(post.data())) await syncExploreEntry(post.id);
    });
}
