/** Trigger: removes each member of a new block from the tags on the other's posts. */
import removeTag from '../posts/removeTag.js';
import { db } from '../runtime/firebase.js';
import listDirections from './listDirections.js';

export default async function removeBlockedTags({ after: block }) {
    if (!block) return;
    for (const [authorId, taggedUserId] of listDirections(block)) {
        const { docs } = await db
            .collection('posts')
            .where('authorId', '==', authorId)
            .where('taggedUserIds', 'array-contains', taggedUserId)
            .select()
            .get();
        await Promise.all(docs.map((post) => removeTag(post.id, taggedUserId)));
    }
}
