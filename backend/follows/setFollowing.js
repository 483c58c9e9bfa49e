/** Queues following a member, or unfollowing them, which also cancels a request. */
import enqueueWrite from '../outbox/enqueueWrite.js';

export default function setFollowing(userId, isFollowing) {
    const followStatus = isFollowing ? 'requested' : 'none';
    return enqueueWrite({ type: 'follow', id: userId, payload: { followStatus } });
}
