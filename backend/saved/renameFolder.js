/** Queues renaming a folder. */
import enqueueWrite from '../outbox/enqueueWrite.js';
import { SAVED_LANE } from './savedWrites.js';

export default function renameFolder(folderId, name) {
    return enqueueWrite({
        type: 'renameFolder',
        id: folderId,
        lane: SAVED_LANE,
        payload: { name },
    });
}
