/** Listens to a document, reporting only what the server confirmed. Returns the unsubscribe. */
import { onSnapshot } from 'firebase/firestore';
import { toRecord } from '../../functions/domain/records.js';
import getDocumentRef from './getDocumentRef.js';

export default function watchRecord(path, onRecord, onError) {
    return onSnapshot(
        getDocumentRef(path),
        { includeMetadataChanges: true },
        (snapshot) => {
            // Offline, the SDK's empty cache reports every document as missing.
            if (!snapshot.metadata.fromCache) onRecord(toRecord(snapshot));
        },
        onError,
    );
}
