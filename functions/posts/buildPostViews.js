/** Turns post records into what a card shows, dropping those that the viewer may not see. */
import toMemberSummary from '../domain/toMemberSummary.js';
import { isPostAvailable } from '../domain/visibility.js';
import getVisibleGymFields from '../gyms/posts/getVisibleGymFields.js';
import loadVisibleAuthors from '../profiles/loadVisibleAuthors.js';
import loadViewerRecords from './loadViewerRecords.js';

/** Costs at most four reads per post: its author, a follow, and the viewer's like and save. */
export async function loadPostDetails({ postIds, authorIds, loadedSaves }, viewer) {
    const [authors, likes, saves] = await Promise.all([
        loadVisibleAuthors(authorIds, viewer),
        loadViewerRecords('likes', postIds, viewer),
        loadedSaves ?? loadViewerRecords('savedItems', postIds, viewer),
    ]);
    return { authors, likes, saves };
}

export function toPostViews(posts, { authors, likes, saves }, { viewer, now }) {
    return posts
        .filter((post) => isPostAvailable(post, now) && authors.has(post.authorId))
        .map(({ countedAt, ...post }) => ({
            ...post,
            ...getVisibleGymFields(post, viewer),
            taggedUserIds: (post.taggedUserIds ?? []).filter((id) => !viewer.blockedIds.has(id)),
            author: toMemberSummary(authors.get(post.authorId)),
            isLiked: likes.has(post.id),
            savedFolderId: saves.get(post.id)?.folderId ?? null,
        }));
}

/** @param loadedSaves The viewer's saves by post id, if the caller has read them. */
export default async function buildPostViews(posts, context, loadedSaves) {
    const postIds = posts.map((post) => post.id);
    const authorIds = posts.map((post) => post.authorId);
    const details = await loadPostDetails({ postIds, authorIds, loadedSaves }, context.viewer);
    return toPostViews(posts, details, context);
}
