/** Points the Firebase clients at the local emulators, and returns the `firebase` service. */
import { once } from 'es-toolkit/function';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFunctionsEmulator } from 'firebase/functions';

export function connectFirestore(firestore, { host, ports }) {
    for (const { connectFirestoreEmulator, db } of [firestore, firestore.lite]) {
        connectFirestoreEmulator(db, host, ports.firestore);
    }
}

export default function connectEmulators(firebase, { host, ports }) {
    connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
    connectFunctionsEmulator(firebase.functions, host, ports.functions);
    const connectFirestoreOnce = once((firestore) => connectFirestore(firestore, { host, ports }));

    async function loadFirestore() {
        const firestore = await firebase.loadFirestore();
        connectFirestoreOnce(firestore);
        return firestore;
    }

    return { ...firebase, loadFirestore };
}
