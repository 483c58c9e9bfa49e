/** Trigger: removes each member of a new block from the tags on the other's posts. */
import removeTag from '../posts/removeTag.js';
import { db } from '../runtime/firebase.js';
import runForEachDocument from '../runtime/runForEachDocument.js';
import listDirections from './listDirections.js';
import loadCurrentBlock from './loadCurrentBlock.js';

export default async function removeBlockedTags(change) {
    const block = await loadCurrentBlock(change);
    if (!block) return;

    for (const [authorId, taggedUserId] of listDirections(block)) {
        const posts = db
            .collection('posts')
            .where('authorId', '==', authorId)
            .where('taggedUserIds', 'array-contains', taggedUserId);
        await runForEachDocument(posts.select(), (post) => removeTag(post.id, taggedUserId));
    }
}
