/** Signs in with a code. An unconfirmed email resolves with a `resetCode` for resetPassword. */
import requestSession from './requestSession.js';

export default function signInWithCode({ address, code }) {
    return requestSession('signInWithCode', { address, code });
}
