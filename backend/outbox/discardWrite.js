/** Drops a failed outbox entry, and asks the server to remove what its attempts left there. */
import enqueueWrite from './enqueueWrite.js';
import operations from './operations.js';
import outboxStore from './outboxStore.js';

const DISCARD_LANE = 'discard';

export default async function discardWrite(entry) {
    await outboxStore.getState().outbox.discard(entry);

    const { discardType } = operations[entry.type];
    if (discardType) await enqueueWrite({ type: discardType, id: entry.id, lane: DISCARD_LANE });

    const mediaIds = entry.files.map((file) => file.mediaId).filter(Boolean);
    if (mediaIds.length > 0) {
        await enqueueWrite({ type: 'discardUploads', lane: DISCARD_LANE, payload: { mediaIds } });
    }
}
