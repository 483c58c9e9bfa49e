/** Trigger: updates the follower's timeline when a follow starts or ends. */
import syncTimelineAuthor from './syncTimelineAuthor.js';

const isActive = (follow) => follow?.status === 'active';

export default async function syncTimelineWithFollow({ before, after }) {
    const { followerId, targetId } = after ?? before;
    if (isActive(before) !== isActive(after)) await syncTimelineAuthor(followerId, targetId);
}
