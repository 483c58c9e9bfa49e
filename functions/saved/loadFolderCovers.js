/** Returns a Map from folder id to the cover of its newest save that the viewer may still see. */
import { toFolderCover } from '../domain/folders.js';
import loadVisiblePosts from '../posts/loadVisiblePosts.js';
import loadPage from '../runtime/loadPage.js';
import querySavedItems from './querySavedItems.js';

const MAX_COVER_CANDIDATES = 4;

/** Advances each `{ folder, cursor }` to its next older save, dropping folders that have none. */
async function loadNextCandidates(positions) {
    const candidates = await Promise.all(
        positions.map(async ({ folder, cursor }) => {
            const options = { orderBy: 'createdAt', cursor, pageSize: 1 };
            const { records, nextCursor } = await loadPage(querySavedItems(folder), options);
            return { folder, cursor: nextCursor, postId: records[0]?.postId };
        }),
    );
    return candidates.filter(({ postId }) => postId);
}

export default async function loadFolderCovers(folders, context) {
    const covers = new Map();
    let positions = folders.map((folder) => ({ folder, cursor: null }));
    for (let attempt = 0; attempt < MAX_COVER_CANDIDATES && positions.length > 0; attempt += 1) {
        const candidates = await loadNextCandidates(positions);
        const postIds = candidates.map(({ postId }) => postId);
        const posts = await loadVisiblePosts(postIds, context);
        for (const { folder, postId } of candidates) {
            if (posts.has(postId)) covers.set(folder.id, toFolderCover(posts.get(postId)));
        }
        positions = candidates.filter(({ folder }) => !covers.has(folder.id));
    }
    return covers;
}
