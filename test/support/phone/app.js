/** Runs the app's real cache, outbox and operations on a simulated phone, which restarts if killed. */
import { onlineManager } from '@tanstack/react-query';
import { File, Paths } from 'expo-file-system';
import queryClient from '../../../backend/cache/queryClient.js';
import localFiles from '../../../backend/device/localFiles.js';
import outboxStore from '../../../backend/outbox/outboxStore.js';
import retryWrite from '../../../backend/outbox/retryWrite.js';
import { registerServices } from '../../../backend/services/registry.js';
import openAccount from '../../../backend/session/openAccount.js';
import { DAY_MS } from '../../../functions/domain/time.js';
import { storedValues } from './asyncStorage.js';
import { appProcess, clearFaults } from './faults.js';
import { firestore, mediaStore, server } from './server.js';

const RESTART_DELAY_MS = 100;

const auth = { currentUser: null, authStateReady: async () => {} };
let closeAccount = null;

export const isAccountOpen = () => closeAccount !== null;
export const getEntries = () => outboxStore.getState().entries;

/** Advances time past every retry and timeout, then settles like `promise`. */
export async function runUntilIdle(promise) {
    await Promise.allSettled([promise, jest.advanceTimersByTimeAsync(DAY_MS)]);
    return promise;
}

async function launchApp() {
    Object.assign(appProcess, { id: appProcess.id + 1, isRunning: true });
    closeAccount = await openAccount(auth.currentUser.uid);
}

/** Drops the app's memory. No storage or network step completes until the next launch. */
export function killApp() {
    appProcess.isRunning = false;
    outboxStore.getState().outbox?.stop();
    closeAccount?.();
    closeAccount = null;
}

export function signIn(userId) {
    auth.currentUser = { uid: userId };
    return runUntilIdle(launchApp());
}

export function signOut() {
    auth.currentUser = null;
    return runUntilIdle(closeAccount());
}

export async function resetPhone() {
    killApp();
    jest.clearAllTimers();
    clearFaults();
    queryClient.clear();
    storedValues.clear();
    await Promise.all((await localFiles.listNames()).map(localFiles.remove));
    Object.assign(server, { documents: new Map(), uploads: new Map(), areTriggersRunning: true });
    onlineManager.setOnline(true);
    registerServices({ firebase: { auth, loadFirestore: async () => firestore }, mediaStore });
    appProcess.onKill = () => {
        killApp();
        setTimeout(launchApp, RESTART_DELAY_MS);
    };
}

export function retryFailedWrites() {
    const failedEntries = getEntries().filter(({ state }) => state === 'failed');
    return runUntilIdle(Promise.all(failedEntries.map(retryWrite)));
}

/** Returns a prepared photo whose two files contain the text `content`. */
export function createPhoto(content) {
    const file = new File(Paths.cache, `${content}.webp`);
    file.create({ overwrite: true, intermediates: true });
    file.write(content);
    return { kind: 'image', uri: file.uri, thumbnailUri: file.uri, width: 1, height: 1 };
}
