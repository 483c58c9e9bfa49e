/** Starts a sign-up. Resolves with `{ isCodeRequired }`; if it is, signUpWithCode finishes it. */
import { createUserWithEmailAndPassword } from 'firebase/auth';
import { isEmail } from '../../functions/domain/authSchemas.js';
import callAction from '../firebase/callAction.js';
import { getFirebase } from '../services/registry.js';
import { deferSessionChange } from '../session/startSession.js';
import rethrowAuthError from './rethrowAuthError.js';
import sendCode from './sendCode.js';
import signOut from './signOut.js';
import waitForUser from './waitForUser.js';

/** Returns false if the email is already held, possibly by someone who never proved it. */
async function createEmailAccount({ address, password, ...registration }) {
    try {
        await createUserWithEmailAndPassword(getFirebase().auth, address, password);
    } catch (error) {
        if (error.code === 'auth/email-already-in-use') return false;
        rethrowAuthError(error);
    }
    try {
        await callAction('accounts', 'registerUser', registration);
    } catch (error) {
        await signOut();
        if (error.code === 'already-exists') return false;
        throw error;
    }
    return true;
}

export default async function signUp(details) {
    // The User document's listener starts after the document exists. The Firestore emulator loses
    // a document that is created while its listener is starting.
    const isCreated =
        isEmail(details.address) && (await deferSessionChange(() => createEmailAccount(details)));
    if (isCreated) await waitForUser();
    else await sendCode({ address: details.address, purpose: 'signUp' });
    return { isCodeRequired: !isCreated };
}
