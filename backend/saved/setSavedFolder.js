/** Queues saving or moving a post to a folder, or unsaving it when `folderId` is null. */
import enqueueWrite from '../outbox/enqueueWrite.js';
import { SAVED_LANE } from './savedWrites.js';

export default function setSavedFolder(post, folderId) {
    // The whole post is queued, so that its new folder can show it offline.
    const payload = { post, folderId };
    return enqueueWrite({ type: 'savePost', id: post.id, lane: SAVED_LANE, payload });
}
