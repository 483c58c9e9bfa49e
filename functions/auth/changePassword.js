/** Changes the password of a member who has just signed in again, and ends their other sessions. */
import { passwordChangeSchema } from '../domain/authSchemas.js';
import getAuthTimeSec from '../domain/getAuthTimeSec.js';
import { HOUR_MS } from '../domain/time.js';
import createSession from './createSession.js';
import requireRecentSignIn from './requireRecentSignIn.js';
import revokeSessions from './revokeSessions.js';
import savePassword from './savePassword.js';

async function changePassword({ password }, context) {
    const { viewer, token } = context;
    requireRecentSignIn(context);
    await savePassword(viewer, password, context);
    // The caller's listeners use the current ID token until the new session starts.
    await revokeSessions(viewer.id, getAuthTimeSec(token));
    return createSession(viewer.id);
}

export default {
    schema: passwordChangeSchema,
    rateLimit: { limit: 5, windowMs: HOUR_MS },
    handler: changePassword,
};
