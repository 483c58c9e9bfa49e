/**
 * Sweep: marks a member whose heartbeat stopped as having left, which fires the presence trigger.
 * It reads everyone who is present, because an index on the sequential `heartbeatAt` would limit
 * the collection to 500 writes a second.
 */
import { PRESENCE_LEASE_MS } from '../../domain/chat.js';
import { toRecord } from '../../domain/records.js';
import { db } from '../../runtime/firebase.js';
import sweepQuery from '../../runtime/sweepQuery.js';
import { ignoreConflict } from '../../runtime/writeConflicts.js';

export default function expirePresences({ now }) {
    const present = db.collection('presences').where('isPresent', '==', true);
    return sweepQuery(present, async (snapshot) => {
        if (toRecord(snapshot).heartbeatAt > now - PRESENCE_LEASE_MS) return;
        await snapshot.ref
            .update({ isPresent: false }, { lastUpdateTime: snapshot.updateTime })
            .catch(ignoreConflict);
    });
}
