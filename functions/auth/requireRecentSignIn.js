/** Guards a sensitive action: throws unless the caller signed in within the last five minutes. */
import getAuthTimeSec from '../domain/getAuthTimeSec.js';
import { MINUTE_MS, SECOND_MS } from '../domain/time.js';
import UserError from '../domain/UserError.js';

const MAX_SESSION_AGE_MS = 5 * MINUTE_MS;

export default function requireRecentSignIn({ token, now }) {
    if (now - getAuthTimeSec(token) * SECOND_MS > MAX_SESSION_AGE_MS) {
        throw new UserError('Sign in again to do that.', { code: 'unauthenticated' });
    }
}
