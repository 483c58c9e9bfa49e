/** Guards a sensitive action: throws unless the caller signed in within the last five minutes. */
import { MINUTE_MS, SECOND_MS } from '../domain/time.js';
import UserError from '../domain/UserError.js';

const MAX_SESSION_AGE_MS = 5 * MINUTE_MS;

export default function requireRecentSignIn({ token, now }) {
    if (now - token.auth_time * SECOND_MS > MAX_SESSION_AGE_MS) {
        throw new UserError('Sign in again to do that.', { code: 'unauthenticated' });
    }
}
