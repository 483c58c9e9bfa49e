/** Firebase client SDK instances, each with its own Auth session, as on separate phones. */
import { randomUUID } from 'node:crypto';
import { deleteApp, getApps, initializeApp, setLogLevel } from 'firebase/app';
import { getAuth } from 'firebase/auth';
import { getFunctions, httpsCallable } from 'firebase/functions';
import createFirestore from '../../backend/firebase/createFirestore.js';
import connectEmulators, { connectFirestore } from '../../dev/connectEmulators.js';
import { FIREBASE_CONFIG } from '../../dev/project.js';
import { getStackPorts, LOOPBACK_HOST } from '../../dev/stack/environment.js';

// The SDK logs every denied write, and many tests expect a denial.
setLogLevel('silent');

/** Returns a signed-out client: { auth, db, call(area, action, input), loadFirestore() }. */
export function createClient(ports = getStackPorts()) {
    const app = initializeApp(FIREBASE_CONFIG, randomUUID());
    const firebase = { auth: getAuth(app), functions: getFunctions(app) };
    connectEmulators(firebase, { host: LOOPBACK_HOST, ports });
    const firestore = createFirestore(app);
    connectFirestore(firestore, { host: LOOPBACK_HOST, ports });

    async function call(area, action, input = {}) {
        return (await httpsCallable(firebase.functions, `api-${area}`)({ action, input })).data;
    }

    return { auth: firebase.auth, db: firestore.db, call, loadFirestore: async () => firestore };
}

export async function closeClients() {
    await Promise.all(getApps().map(deleteApp));
}
