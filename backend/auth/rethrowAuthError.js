/** Rethrows an Auth SDK error, as a UserError when the member can act on it. */
import { WRONG_PASSWORD_MESSAGE } from '../../functions/domain/authSchemas.js';
import UserError from '../../functions/domain/UserError.js';

const WRONG_PASSWORD = { message: WRONG_PASSWORD_MESSAGE, code: 'permission-denied' };
const WEAK_PASSWORD = { message: 'Choose a stronger password.', field: 'password' };

const USER_ERRORS = {
    'auth/invalid-credential': WRONG_PASSWORD,
    'auth/user-not-found': WRONG_PASSWORD,
    'auth/wrong-password': WRONG_PASSWORD,
    'auth/weak-password': WEAK_PASSWORD,
    'auth/password-does-not-meet-requirements': WEAK_PASSWORD,
    'auth/user-disabled': { message: 'This account has been closed.' },
    'auth/too-many-requests': { message: 'Too many tries. Wait a while, or sign in with a code.' },
};

export default function rethrowAuthError(cause) {
    const details = USER_ERRORS[cause.code];
    throw details ? new UserError(details.message, { ...details, cause }) : cause;
}
