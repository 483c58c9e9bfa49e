/** Trigger: deletes a blocked member's comments on the posts of the blocker, who cannot see them. */
import { db } from '../runtime/firebase.js';
import loadPage from '../runtime/loadPage.js';
import loadRecords from '../runtime/loadRecords.js';

const PAGE_SIZE = 300;

export default async function deleteBlockedComments({ after: block }) {
    if (!block) return;
    const query = db.collection('comments').where('userId', '==', block.blockedId);
    let cursor = null;
    do {
        const page = await loadPage(query, { orderBy: 'createdAt', cursor, pageSize: PAGE_SIZE });
        const postIds = page.records.map((comment) => comment.postId);
        const posts = await loadRecords('posts', postIds);
        const deletions = page.records
            .filter((comment) => comment.createdAt <= block.createdAt)
            .filter((comment) => posts.get(comment.postId)?.authorId === block.blockerId)
            .map((comment) => db.doc(`comments/${comment.id}`).delete());
        await Promise.all(deletions);
        cursor = page.nextCursor;
    } while (cursor);
}
