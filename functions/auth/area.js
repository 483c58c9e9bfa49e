/** The ways in that the Auth SDK lacks. Each verifies a code or password and returns a custom token. */
import changePassword from './changePassword.js';
import confirmAddress from './confirmAddress.js';
import resetPassword from './resetPassword.js';
import sendCode from './sendCode.js';
import signInWithCode from './signInWithCode.js';
import signInWithPhone from './signInWithPhone.js';
import signUpWithCode from './signUpWithCode.js';

export default {
    actions: {
        sendCode,
        signUpWithCode,
        signInWithCode,
        signInWithPhone,
        resetPassword,
        changePassword,
        confirmAddress,
    },
    // Each concurrent scrypt call takes 16 MiB.
    callableOptions: { memory: '512MiB' },
};
