/** Sign-up, a member's own profile and their devices. */
import addPushToken from '../notifications/addPushToken.js';
import removePushToken from '../notifications/removePushToken.js';
import cancelSignUp from './cancelSignUp.js';
import checkHandle from './checkHandle.js';
import createProfile from './createProfile.js';
import deleteAbandonedSignUps from './deleteAbandonedSignUps.js';
import deleteUnregisteredAuthUsers from './deleteUnregisteredAuthUsers.js';
import lookUpAccount from './lookUpAccount.js';
import registerUser from './registerUser.js';
import updateProfile from './updateProfile.js';

export default {
    actions: {
        registerUser,
        cancelSignUp,
        checkHandle,
        createProfile,
        updateProfile,
        lookUpAccount,
        addPushToken,
        removePushToken,
    },
    sweeps: [deleteAbandonedSignUps, deleteUnregisteredAuthUsers],
};
