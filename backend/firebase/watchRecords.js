/** Listens to a query, reporting only what the server confirmed. Returns the unsubscribe. */
import { collection, onSnapshot, query } from 'firebase/firestore';
import { toRecord } from '../../functions/domain/records.js';
import { getFirebase } from '../services/registry.js';
import subscribeWithBackoff from './subscribeWithBackoff.js';

/** @param observer `{ onData(records), onDisconnect(), onDenied(error) }` */
export default function watchRecords(collectionName, constraints, observer) {
    const recordsQuery = query(collection(getFirebase().db, collectionName), ...constraints);

    function subscribe(onData, onError) {
        function handleSnapshot({ docs, metadata }) {
            // A dropped connection raises no error: the SDK switches to its cache and reconnects.
            if (metadata.fromCache) observer.onDisconnect();
            else onData(docs.map(toRecord));
        }
        return onSnapshot(recordsQuery, { includeMetadataChanges: true }, handleSnapshot, onError);
    }

    return subscribeWithBackoff(subscribe, observer);
}
