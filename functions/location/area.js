/** Members' stored positions, and Nearby. */
import listNearbyMembers from './listNearbyMembers.js';
import savePosition from './savePosition.js';
import syncPositionWithUser from './syncPositionWithUser.js';

export default {
    actions: { savePosition, listNearbyMembers },
    triggers: { users: syncPositionWithUser },
};
