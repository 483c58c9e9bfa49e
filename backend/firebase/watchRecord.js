/** Listens to a document, reporting only what the server confirmed. Returns the unsubscribe. */
import { toRecord } from '../../functions/domain/records.js';
import watchSnapshots from './watchSnapshots.js';

export default function watchRecord(path, onRecord, onError) {
    function handleSnapshot(snapshot) {
        // Offline, the SDK's empty cache reports every document as missing.
        if (!snapshot.metadata.fromCache) onRecord(toRecord(snapshot));
    }
    return watchSnapshots(({ db, doc }) => doc(db, path), handleSnapshot, onError);
}
