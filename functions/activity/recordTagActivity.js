/** Trigger: tells members that a post tags them, if they may see it, and withdraws removed tags. */
import { xor } from 'es-toolkit/array';
import { getPostPath, getStoryPath } from '../domain/paths.js';
import loadVisibleAuthors from '../profiles/loadVisibleAuthors.js';
import recordActivity from './recordActivity.js';

function listTaggedUserIds(post) {
    return post?.state === 'published' ? (post.taggedUserIds ?? []) : [];
}

export default async function recordTagActivity({ id, ref, before, after }, context) {
    const { authorId, isStory } = after ?? before;

    async function recordTag(userId) {
        // recordActivity checks for blocks.
        const authors = await loadVisibleAuthors([authorId], { id: userId, blockedIds: new Set() });
        const activity = {
            userId,
            actorId: authorId,
            kind: 'tag',
            sourcePath: ref.path,
            isSourceActive: (post) =>
                authors.has(authorId) && listTaggedUserIds(post).includes(userId),
            path: isStory ? getStoryPath({ id, authorId }) : getPostPath(id),
            postId: id,
        };
        await recordActivity(activity, context);
    }

    await Promise.all(xor(listTaggedUserIds(before), listTaggedUserIds(after)).map(recordTag));
}
