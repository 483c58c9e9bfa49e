/** Calls an action of the auth area and signs in with the custom token in its reply, if any. */
import { signInWithCustomToken } from 'firebase/auth';
import callAction from '../firebase/callAction.js';
import { getFirebase } from '../services/registry.js';
import waitForUser from './waitForUser.js';

export default async function requestSession(action, input) {
    const { customToken, ...reply } = await callAction('auth', action, input);
    if (customToken) {
        await signInWithCustomToken(getFirebase().auth, customToken);
        await waitForUser();
    }
    return reply;
}
