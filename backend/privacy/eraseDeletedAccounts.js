/** Asks the server about each signed-out account on this phone, and erases the deleted ones' data. */
import signOut from '../auth/signOut.js';
import callAction from '../firebase/callAction.js';
import sessionStore from '../session/sessionStore.js';
import eraseAccountData from './eraseAccountData.js';
import { listLookupTokens } from './lookupTokens.js';

async function eraseIfDeleted({ userId, lookupToken }) {
    if (sessionStore.getState().user?.id === userId) return;
    const { isDeleted } = await callAction('accounts', 'lookUpAccount', { lookupToken });
    if (!isDeleted) return;
    // The purge can remove the User document before this phone's ID token expires.
    if (sessionStore.getState().userId === userId) await signOut();
    await eraseAccountData(userId);
}

export default async function eraseDeletedAccounts() {
    await Promise.all((await listLookupTokens()).map(eraseIfDeleted));
}
