/** Queues liking or unliking a post. */
import enqueueWrite from '../outbox/enqueueWrite.js';

export default function setLiked(postId, isLiked) {
    return enqueueWrite({ type: 'like', id: postId, payload: { isLiked } });
}
