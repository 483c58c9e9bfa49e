/** Follows. The follower writes the document; the server approves and counts it. */
import approvePublicFollow from './approvePublicFollow.js';
import updateFollowCounts from './updateFollowCounts.js';

export default { triggers: { follows: [approvePublicFollow, updateFollowCounts] } };
