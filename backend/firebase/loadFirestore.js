/** Resolves with the Firestore SDK's exports and `db`. A browser downloads the SDK on first use. */
import { getFirebase } from '../services/registry.js';

export default function loadFirestore() {
    return getFirebase().loadFirestore();
}
