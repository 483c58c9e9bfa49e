/** Listens to a query, reporting only what the server confirmed. Returns the unsubscribe. */
import { toRecord } from '../../functions/domain/records.js';
import buildQuery from './buildQuery.js';
import subscribeWithBackoff from './subscribeWithBackoff.js';
import watchSnapshots from './watchSnapshots.js';

/** @param observer `{ onData(records), onDisconnect(), onDenied(error) }` */
export default function watchRecords(collectionName, queryOptions, observer) {
    const createQuery = (firestore) => buildQuery(firestore, collectionName, queryOptions);

    function subscribe(onData, onError) {
        function handleSnapshot({ docs, metadata }) {
            // A dropped connection raises no error: the SDK switches to its cache and reconnects.
            if (metadata.fromCache) observer.onDisconnect();
            else onData(docs.map(toRecord));
        }
        return watchSnapshots(createQuery, handleSnapshot, onError);
    }

    return subscribeWithBackoff(subscribe, observer);
}
