/** Returns the views of entries `{ postId, authorId }`, reading the posts and their details at once. */
import { loadPostDetails, toPostViews } from './buildPostViews.js';
import loadEntryPosts from './loadEntryPosts.js';

export default async function loadEntryViews(entries, context) {
    const postIds = entries.map((entry) => entry.postId);
    const authorIds = entries.map((entry) => entry.authorId);
    const [posts, details] = await Promise.all([
        loadEntryPosts(entries),
        loadPostDetails({ postIds, authorIds }, context.viewer),
    ]);
    return toPostViews(posts, details, context);
}
