/** Points the Firebase clients at the local emulators, and returns the `firebase` service. */
import { once } from 'es-toolkit/function';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFunctionsEmulator } from 'firebase/functions';

export default function connectEmulators(firebase, { host, ports }) {
    connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
    connectFunctionsEmulator(firebase.functions, host, ports.functions);
    const connectFirestore = once(({ connectFirestoreEmulator, db }) =>
        connectFirestoreEmulator(db, host, ports.firestore),
    );

    async function loadFirestore() {
        const firestore = await firebase.loadFirestore();
        connectFirestore(firestore);
        return firestore;
    }

    return { ...firebase, loadFirestore };
}
