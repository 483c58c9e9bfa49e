/**
 * Queues a write for the operation named `type` in operations.js.
 * `files` (`[{ uri, kind }]`) are copied, then uploaded before the operation runs.
 */
import uuid from 'react-native-uuid';
import outboxStore from './outboxStore.js';

export default function enqueueWrite({ type, id = uuid.v4(), lane = type, payload = {}, files }) {
    return outboxStore.getState().outbox.enqueue({ type, id, lane, payload, files });
}
