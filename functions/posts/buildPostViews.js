/** Turns post records into what a card shows, dropping those that the viewer may not see. */
import { joinIds } from '../domain/records.js';
import toMemberSummary from '../domain/toMemberSummary.js';
import { isPostAvailable } from '../domain/visibility.js';
import loadVisibleAuthors from '../profiles/loadVisibleAuthors.js';
import loadRecords from '../runtime/loadRecords.js';

/** Costs at most three reads per post: its author, the viewer's like and a follow. */
export default async function buildPostViews(posts, { viewer, now }) {
    const availablePosts = posts.filter((post) => isPostAvailable(post, now));
    const authorIds = availablePosts.map((post) => post.authorId);
    const likeIds = availablePosts.map((post) => joinIds(post.id, viewer.id));
    const [authors, likes] = await Promise.all([
        loadVisibleAuthors(authorIds, viewer),
        loadRecords('likes', likeIds),
    ]);

    return availablePosts
        .filter((post) => authors.has(post.authorId))
        .map(({ countedAt, ...post }) => ({
            ...post,
            taggedUserIds: (post.taggedUserIds ?? []).filter((id) => !viewer.blockedIds.has(id)),
            author: toMemberSummary(authors.get(post.authorId)),
            isLiked: likes.has(joinIds(post.id, viewer.id)),
        }));
}
