/** Drops a failed outbox entry, and asks the server to remove what it had uploaded. */
import enqueueWrite from './enqueueWrite.js';
import outboxStore from './outboxStore.js';

export default async function discardWrite(entry) {
    await outboxStore.getState().outbox.discard(entry);
    const mediaIds = entry.files.map((file) => file.mediaId).filter(Boolean);
    if (mediaIds.length > 0) await enqueueWrite({ type: 'discardUploads', payload: { mediaIds } });
}
