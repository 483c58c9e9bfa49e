/**
 * Keeps sessionStore in step with Firebase Auth. The last session is restored from the phone
 * first, so a returning member sees cached screens without waiting for the network.
 */
import { noop } from 'es-toolkit/function';
import { onAuthStateChanged } from 'firebase/auth';
import { readStoredValue, removeStoredValue, writeStoredValue } from '../device/accountStorage.js';
import exportFiles from '../privacy/exportFiles.js';
import { getFirebase } from '../services/registry.js';
import openAccount from './openAccount.js';
import sessionStore, { SIGNED_OUT } from './sessionStore.js';
import watchAccount from './watchAccount.js';

const SESSION_KEY = 'session';

let closeSession = noop;
// Transitions are chained, so that one account is closed before the next is opened.
let lastTransition = Promise.resolve();

function saveAccount(account) {
    sessionStore.setState({ ...account, isRestored: true });
    // If storage is full, the next start waits for the server instead.
    writeStoredValue(SESSION_KEY, account).catch(noop);
}

async function openSession(storedState) {
    const closeAccount = await openAccount(storedState.userId);
    sessionStore.setState(storedState);
    const unsubscribe = watchAccount(storedState.userId, saveAccount);

    closeSession = async () => {
        closeSession = noop;
        unsubscribe();
        sessionStore.setState(SIGNED_OUT);
        await Promise.allSettled([
            closeAccount(),
            removeStoredValue(SESSION_KEY),
            exportFiles.erase(),
        ]);
    };
}

async function restoreSession() {
    // If the stored session is unreadable, the start waits for the server instead.
    const account = await readStoredValue(SESSION_KEY).catch(noop);
    if (account?.userId) await openSession({ ...account, isRestored: true });
}

async function switchSession(authUser) {
    if (authUser?.uid === sessionStore.getState().userId) return;
    await closeSession();
    if (authUser) await openSession({ userId: authUser.uid });
    else sessionStore.setState({ isRestored: true });
}

/** Runs `task`, and applies a sign-in or sign-out that it causes only after it has settled. */
export function deferSessionChange(task) {
    const result = lastTransition.then(task);
    lastTransition = result.catch(noop);
    return result;
}

export default function startSession() {
    lastTransition = restoreSession();
    onAuthStateChanged(getFirebase().auth, (authUser) => {
        lastTransition = lastTransition.then(() => switchSession(authUser));
    });
}
