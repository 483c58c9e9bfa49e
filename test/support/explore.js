/** Publishes posts into Explore and reads it. */
import { waitForDocument } from './admin.js';
import { publishPost } from './posts.js';

/** Publishes a post with a `category`. Resolves with it once Explore has ranked it. */
export async function publishRankedPost(member, overrides) {
    const post = await publishPost(member, overrides);
    const { score } = await waitForDocument(`exploreEntries/${post.id}`);
    return { ...post, score };
}

/** Resolves with the posts of every page after `cursor`. */
export async function listExplorePosts(viewer, category, cursor = null) {
    const { items, nextCursor } = await viewer.call('explore', 'listExplorePosts', {
        category,
        cursor,
    });
    return nextCursor
        ? [...items, ...(await listExplorePosts(viewer, category, nextCursor))]
        : items;
}
