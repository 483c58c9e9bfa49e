/** Sets a new password with a reset code, and signs in. */
import requestSession from './requestSession.js';

export default function resetPassword({ address, code, password }) {
    return requestSession('resetPassword', { address, code, password });
}
