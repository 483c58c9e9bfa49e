/**
 * Returns the Firestore SDK's exports with `db`, and the Lite SDK's under `lite`. Writes use Lite,
 * because the full SDK delivers no snapshot and sends no other commit while one is in flight.
 */
import * as fullSdk from 'firebase/firestore';
import * as liteSdk from 'firebase/firestore/lite';

export default function createFirestore(app) {
    return {
        ...fullSdk,
        db: fullSdk.getFirestore(app),
        lite: { ...liteSdk, db: liteSdk.getFirestore(app) },
    };
}
