/** Follows. The follower writes the document; the server approves and counts it. */
import approvePublicFollow from './approvePublicFollow.js';
import listConnections from './listConnections.js';
import updateFollowCounts from './updateFollowCounts.js';

export default {
    actions: { listConnections },
    triggers: { follows: [approvePublicFollow, updateFollowCounts] },
};
