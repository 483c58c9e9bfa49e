/** Queues the member's view of a story. No screen offers Retry for views, so this retries them. */
import enqueueWrite from '../outbox/enqueueWrite.js';
import outboxStore from '../outbox/outboxStore.js';
import retryWrite from '../outbox/retryWrite.js';

export default async function markStorySeen(storyId) {
    await enqueueWrite({ type: 'storyView', id: storyId });
    const { entries } = outboxStore.getState();
    const failedViews = entries.filter(
        ({ type, state }) => type === 'storyView' && state === 'failed',
    );
    await Promise.all(failedViews.map(retryWrite));
}
