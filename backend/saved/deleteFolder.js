/** Queues deleting a folder. The server then deletes its saves. */
import enqueueWrite from '../outbox/enqueueWrite.js';
import { SAVED_LANE } from './savedWrites.js';

export default function deleteFolder(folderId) {
    return enqueueWrite({ type: 'deleteFolder', id: folderId, lane: SAVED_LANE });
}
