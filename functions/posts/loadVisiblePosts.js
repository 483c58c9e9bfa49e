/** Reads posts by id. Returns a Map of the records of those that the viewer may see. */
import { isPostAvailable } from '../domain/visibility.js';
import loadVisibleAuthors from '../profiles/loadVisibleAuthors.js';
import loadRecords from '../runtime/loadRecords.js';

export default async function loadVisiblePosts(postIds, { viewer, now }) {
    const posts = [...(await loadRecords('posts', postIds)).values()];
    const availablePosts = posts.filter((post) => isPostAvailable(post, now));
    const authorIds = availablePosts.map((post) => post.authorId);
    const authors = await loadVisibleAuthors(authorIds, viewer);
    const visiblePosts = availablePosts.filter((post) => authors.has(post.authorId));
    return new Map(visiblePosts.map((post) => [post.id, post]));
}
