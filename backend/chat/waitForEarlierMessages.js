/**
 * Keeps a chat's order across its two outbox lanes, one for uploads and one for the rest.
 * An upload that does not finish within the timeout no longer holds up later messages.
 */
export const UPLOAD_WAIT_TIMEOUT_MS = 6000;

const timedOutIds = new Set();

export function isQueuedMessageOf(conversationId, { type, payload }) {
    return type === 'message' && payload.message.conversationId === conversationId;
}

/** Returns the first entry of the chat's other lane, if it is earlier and has not timed out. */
function findBlockingEntry(store, { lane, sequence, payload }) {
    const first = store
        .getState()
        .entries.filter((entry) => isQueuedMessageOf(payload.message.conversationId, entry))
        .find((entry) => entry.lane !== lane && entry.state !== 'failed');
    return first?.sequence < sequence && !timedOutIds.has(first.id) ? first : null;
}

/** Resolves once `blocking` no longer blocks `entry`. */
function waitForEntry(store, blocking, entry) {
    return new Promise((resolve) => {
        const timer = setTimeout(() => {
            timedOutIds.add(blocking.id);
            resolveIfUnblocked();
        }, UPLOAD_WAIT_TIMEOUT_MS);
        const unsubscribe = store.subscribe(resolveIfUnblocked);

        function resolveIfUnblocked() {
            if (findBlockingEntry(store, entry)?.id === blocking.id) return;
            clearTimeout(timer);
            unsubscribe();
            resolve();
        }
    });
}

export default async function waitForEarlierMessages(store, entry) {
    let blocking = findBlockingEntry(store, entry);
    while (blocking) {
        await waitForEntry(store, blocking, entry);
        blocking = findBlockingEntry(store, entry);
    }
}
