/** Sweep: marks a member whose heartbeat stopped as having left, which fires the presence trigger. */
import { PRESENCE_LEASE_MS } from '../../domain/chat.js';
import { db } from '../../runtime/firebase.js';
import { ignoreConflict } from '../../runtime/writeConflicts.js';

const BATCH_SIZE = 500;

export default async function expirePresences({ now }) {
    const { docs } = await db
        .collection('presences')
        .where('isPresent', '==', true)
        .where('heartbeatAt', '<=', new Date(now - PRESENCE_LEASE_MS))
        .limit(BATCH_SIZE)
        .get();
    const updates = docs.map(({ ref, updateTime }) =>
        ref.update({ isPresent: false }, { lastUpdateTime: updateTime }).catch(ignoreConflict),
    );
    await Promise.all(updates);
}
