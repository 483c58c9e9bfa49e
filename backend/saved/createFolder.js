/** Queues a new folder. Resolves with its id. */
import uuid from 'react-native-uuid';
import enqueueWrite from '../outbox/enqueueWrite.js';
import { SAVED_LANE } from './savedWrites.js';

export default async function createFolder(name) {
    const id = uuid.v4();
    await enqueueWrite({ type: 'createFolder', id, lane: SAVED_LANE, payload: { name } });
    return id;
}
