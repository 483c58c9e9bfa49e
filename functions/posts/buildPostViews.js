/** Turns post records into what a card shows, dropping those that the viewer may not see. */
import { joinIds } from '../domain/records.js';
import toMemberSummary from '../domain/toMemberSummary.js';
import { isPostAvailable } from '../domain/visibility.js';
import getVisibleGymFields from '../gyms/posts/getVisibleGymFields.js';
import loadVisibleAuthors from '../profiles/loadVisibleAuthors.js';
import loadRecords from '../runtime/loadRecords.js';
import loadSavedFolderIds from '../saved/loadSavedFolderIds.js';

/** Costs at most four reads per post: its author, a follow, and the viewer's like and save. */
export default async function buildPostViews(posts, { viewer, now }, { savedFolderIds } = {}) {
    const availablePosts = posts.filter((post) => isPostAvailable(post, now));
    const authorIds = availablePosts.map((post) => post.authorId);
    const likeIds = availablePosts.map((post) => joinIds(post.id, viewer.id));
    const [authors, likes, folderIds] = await Promise.all([
        loadVisibleAuthors(authorIds, viewer),
        loadRecords('likes', likeIds),
        savedFolderIds ?? loadSavedFolderIds(availablePosts, viewer),
    ]);

    return availablePosts
        .filter((post) => authors.has(post.authorId))
        .map(({ countedAt, ...post }) => ({
            ...post,
            ...getVisibleGymFields(post, viewer),
            taggedUserIds: (post.taggedUserIds ?? []).filter((id) => !viewer.blockedIds.has(id)),
            author: toMemberSummary(authors.get(post.authorId)),
            isLiked: likes.has(joinIds(post.id, viewer.id)),
            savedFolderId: folderIds.get(post.id) ?? null,
        }));
}
