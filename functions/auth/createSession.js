/** Builds the reply that lets the app sign in as `userId`. */
import { auth } from '../runtime/firebase.js';
import getTokenTimeSec from './getTokenTimeSec.js';

export default async function createSession(userId) {
    const claims = { verifiedAtSec: getTokenTimeSec() };
    return { customToken: await auth.createCustomToken(userId, claims) };
}
