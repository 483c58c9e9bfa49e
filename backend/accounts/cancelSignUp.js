/** Deletes the signed-in account if it has not finished Profile Setup, and signs out. */
import signOut from '../auth/signOut.js';
import callAction from '../firebase/callAction.js';

export default async function cancelSignUp() {
    await callAction('accounts', 'cancelSignUp');
    await signOut();
}
