/** Members' stored positions, and Nearby. */
import savePosition from './savePosition.js';
import syncPositionWithUser from './syncPositionWithUser.js';

export default { actions: { savePosition }, triggers: { users: syncPositionWithUser } };
