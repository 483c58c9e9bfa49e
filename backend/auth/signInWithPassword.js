/** Signs in with a password: an email through the Auth SDK, a phone number through the server. */
import { signInWithEmailAndPassword } from 'firebase/auth';
import { isEmail } from '../../functions/domain/authSchemas.js';
import UserError from '../../functions/domain/UserError.js';
import cancelSignUp from '../accounts/cancelSignUp.js';
import fetchRecord from '../firebase/fetchRecord.js';
import { getFirebase } from '../services/registry.js';
import requestSession from './requestSession.js';
import rethrowAuthError from './rethrowAuthError.js';
import waitForUser from './waitForUser.js';

async function signInWithEmail(email, password) {
    const { user } = await signInWithEmailAndPassword(getFirebase().auth, email, password).catch(
        rethrowAuthError,
    );
    if ((await fetchRecord(`users/${user.uid}`)) === null) {
        await cancelSignUp();
        throw new UserError("That sign-up wasn't finished. Sign up again.");
    }
    await waitForUser();
}

export default async function signInWithPassword({ address, password }) {
    if (isEmail(address)) await signInWithEmail(address, password);
    else await requestSession('signInWithPhone', { address, password });
}
