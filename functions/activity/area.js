/** Activity: what other members did that concerns a member. */
import createCascadeDelete from '../runtime/createCascadeDelete.js';
import clearInactiveActorBadges from './clearInactiveActorBadges.js';
import createPostActivityRecorder from './createPostActivityRecorder.js';
import deleteBlockedActivity from './deleteBlockedActivity.js';
import listActivity from './listActivity.js';
import markActivityRead from './markActivityRead.js';
import recordFollowActivity from './recordFollowActivity.js';
import recordTagActivity from './recordTagActivity.js';

export default {
    actions: { listActivity, markActivityRead },
    triggers: {
        likes: createPostActivityRecorder('like'),
        comments: createPostActivityRecorder('comment'),
        follows: recordFollowActivity,
        posts: [recordTagActivity, createCascadeDelete('activities', 'postId')],
        blocks: deleteBlockedActivity,
        profiles: clearInactiveActorBadges,
    },
};
