/** Firebase client SDK instances, each with its own Auth session, as on separate phones. */
import { randomUUID } from 'node:crypto';
import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { getAuth } from 'firebase/auth';
import * as firestoreSdk from 'firebase/firestore';
import { getFunctions, httpsCallable } from 'firebase/functions';
import connectEmulators from '../../dev/connectEmulators.js';
import { FIREBASE_CONFIG } from '../../dev/project.js';
import { getStackPorts, LOOPBACK_HOST } from '../../dev/stack/environment.js';

// The SDK logs every denied write, and many tests expect a denial.
firestoreSdk.setLogLevel('silent');

/** Returns the `loadFirestore` through which backend/ uses `db`. */
export function createFirestoreLoader(db) {
    return async () => ({ ...firestoreSdk, db });
}

/** Returns a signed-out client: { auth, db, call(area, action, input), loadFirestore() }. */
export function createClient(ports = getStackPorts()) {
    const app = initializeApp(FIREBASE_CONFIG, randomUUID());
    const firebase = { auth: getAuth(app), functions: getFunctions(app) };
    connectEmulators(firebase, { host: LOOPBACK_HOST, ports });
    const db = firestoreSdk.getFirestore(app);
    firestoreSdk.connectFirestoreEmulator(db, LOOPBACK_HOST, ports.firestore);

    async function call(area, action, input = {}) {
        return (await httpsCallable(firebase.functions, `api-${area}`)({ action, input })).data;
    }

    return { auth: firebase.auth, db, call, loadFirestore: createFirestoreLoader(db) };
}

export async function closeClients() {
    await Promise.all(getApps().map(deleteApp));
}
