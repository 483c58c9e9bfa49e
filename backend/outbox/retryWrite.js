/** Sends a failed outbox entry again, with a fresh set of retries. */
import outboxStore from './outboxStore.js';

export default function retryWrite(entry) {
    return outboxStore.getState().outbox.retry(entry);
}
