/** Sweep: marks a member whose heartbeat stopped as having left, which fires the presence trigger. */
import { PRESENCE_LEASE_MS } from '../../domain/chat.js';
import { db } from '../../runtime/firebase.js';
import sweepQuery from '../../runtime/sweepQuery.js';
import { ignoreConflict } from '../../runtime/writeConflicts.js';

export default function expirePresences({ now }) {
    const expired = db
        .collection('presences')
        .where('isPresent', '==', true)
        .where('heartbeatAt', '<=', new Date(now - PRESENCE_LEASE_MS));
    return sweepQuery(expired, ({ ref, updateTime }) =>
        ref.update({ isPresent: false }, { lastUpdateTime: updateTime }).catch(ignoreConflict),
    );
}
