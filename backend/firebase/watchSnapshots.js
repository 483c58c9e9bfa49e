/** Starts a Firestore listener once the SDK has loaded. Returns the unsubscribe. */
import { noop, retry } from 'es-toolkit/function';
import loadFirestore from './loadFirestore.js';

const DOWNLOAD_RETRY_DELAY_MS = 2000;
const LISTENER_OPTIONS = { includeMetadataChanges: true };

/** @param createTarget `(firestore)` returns the document reference or the query to listen to. */
export default function watchSnapshots(createTarget, onNext, onError) {
    const controller = new AbortController();
    const { signal } = controller;

    function startListener(firestore) {
        if (signal.aborted) return;
        const target = createTarget(firestore);
        const unsubscribe = firestore.onSnapshot(target, LISTENER_OPTIONS, onNext, onError);
        signal.addEventListener('abort', () => unsubscribe());
    }

    // `retry` rejects only after an abort.
    retry(loadFirestore, { delay: DOWNLOAD_RETRY_DELAY_MS, signal })
        .then(startListener, noop)
        .catch(onError);
    return () => controller.abort();
}
