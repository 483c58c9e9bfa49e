/** Sign-up and a member's own account. */
import createProfile from './createProfile.js';
import registerUser from './registerUser.js';

export default { actions: { registerUser, createProfile } };
