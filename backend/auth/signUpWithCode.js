/** Finishes a sign-up with the code that proves its address, and signs in. */
import requestSession from './requestSession.js';

export default function signUpWithCode(details, code) {
    return requestSession('signUpWithCode', { ...details, code });
}
