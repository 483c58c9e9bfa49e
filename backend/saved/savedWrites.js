/**
 * The effect of a Saved write, `{ type, id, payload }`, on what the screens show. Screens apply
 * the writes that are still queued; the cache applies each one when the server has accepted it.
 */
import { toFolderCover } from '../../functions/domain/folders.js';

/** One outbox lane, so that a folder is created before a post is saved into it. */
export const SAVED_LANE = 'saved';

export function isQueuedSavedWrite({ lane, state }) {
    return lane === SAVED_LANE && state !== 'failed';
}

function applySaveToFolder(folder, { post, folderId }) {
    if (post.savedFolderId === folderId) return folder;
    if (folder.id === folderId) {
        const cover = post.isUnavailable ? folder.cover : toFolderCover(post);
        return { ...folder, postCount: folder.postCount + 1, cover };
    }
    if (folder.id === post.savedFolderId) {
        const cover = folder.cover?.postId === post.id ? null : folder.cover;
        return { ...folder, postCount: Math.max(folder.postCount - 1, 0), cover };
    }
    return folder;
}

export function applyWriteToFolders(folders, { type, id, payload }) {
    switch (type) {
        case 'createFolder':
            if (folders.some((folder) => folder.id === id)) return folders;
            return [{ id, name: payload.name, postCount: 0, cover: null }, ...folders];
        case 'renameFolder':
            return folders.map((folder) => (folder.id === id ? { ...folder, ...payload } : folder));
        case 'deleteFolder':
            return folders.filter((folder) => folder.id !== id);
        default:
            return folders.map((folder) => applySaveToFolder(folder, payload));
    }
}

export function applyWriteToPost(post, { type, id, payload }) {
    if (type === 'savePost' && id === post.id) return { ...post, savedFolderId: payload.folderId };
    if (type === 'deleteFolder' && id === post.savedFolderId)
        return { ...post, savedFolderId: null };
    return post;
}

/** An added post keeps the `savedFolderId` that the server last reported. */
export function applyWriteToFolderPosts(posts, { type, id, payload }, folderId) {
    if (type === 'deleteFolder' && id === folderId) return [];
    if (type !== 'savePost') return posts;
    const otherPosts = posts.filter((post) => post.id !== id);
    return payload.folderId === folderId ? [payload.post, ...otherPosts] : otherPosts;
}
