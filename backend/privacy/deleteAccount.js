/** Deletes the signed-in account after a recent sign-in, and erases its data from this phone. */
import signOut from '../auth/signOut.js';
import callAction from '../firebase/callAction.js';
import eraseAccountData from './eraseAccountData.js';

export default async function deleteAccount(userId) {
    await callAction('privacy', 'deleteAccount');
    await signOut();
    await eraseAccountData(userId);
}
