/** Queues the member's view of a story. No screen offers Retry for views, so this retries them. */
import enqueueWrite from '../outbox/enqueueWrite.js';
import retryUnlistedWrites from '../outbox/retryUnlistedWrites.js';

export default async function markStorySeen(storyId) {
    await enqueueWrite({ type: 'storyView', id: storyId });
    retryUnlistedWrites();
}
