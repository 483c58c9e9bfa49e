/** Each member's timeline of post ids, and the Home feed that reads it. */
import createCascadeDelete from '../runtime/createCascadeDelete.js';
import listHomePosts from './listHomePosts.js';
import resumeFanOuts from './resumeFanOuts.js';
import syncTimelineWithFollow from './syncTimelineWithFollow.js';

export default {
    actions: { listHomePosts },
    triggers: {
        follows: syncTimelineWithFollow,
        posts: createCascadeDelete('timelineEntries', 'postId'),
    },
    sweeps: [resumeFanOuts],
};
