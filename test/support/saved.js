/** Writes folders and saves as the app does. */
import { randomUUID } from 'node:crypto';
import { joinIds } from '../../functions/domain/records.js';
import { createDocument } from './members.js';

/** Resolves with the folder's id. */
export async function createFolder(member, name = 'Legs') {
    const id = randomUUID();
    await createDocument(member, `saveFolders/${id}`, { userId: member.id, name });
    return id;
}

/** Saves or moves a post. Resolves with the save's path. */
export async function savePost(member, post, folderId) {
    const path = `savedItems/${joinIds(post.id, member.id)}`;
    await createDocument(member, path, { userId: member.id, postId: post.id, folderId });
    return path;
}
