/** Follows. The follower writes the document; the server approves and counts it. */
import approveFollower from './approveFollower.js';
import approvePublicFollow from './approvePublicFollow.js';
import approveWaitingRequests from './approveWaitingRequests.js';
import listConnections from './listConnections.js';
import listFollowRequests from './listFollowRequests.js';
import removeFollower from './removeFollower.js';
import updateFollowCounts from './updateFollowCounts.js';

export default {
    actions: { listConnections, listFollowRequests, approveFollower, removeFollower },
    triggers: {
        follows: [approvePublicFollow, updateFollowCounts],
        profiles: approveWaitingRequests,
    },
};
