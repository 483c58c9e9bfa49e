/** Restores one account's cache and outbox. Returns a function that closes them on sign-out. */
import { onlineManager } from '@tanstack/react-query';
import { noop } from 'es-toolkit/function';
import persistCache from '../cache/persistCache.js';
import removeOrphanedFiles from '../device/removeOrphanedFiles.js';
import createOutbox from '../outbox/createOutbox.js';
import createOutboxStorage from '../outbox/createOutboxStorage.js';
import outboxStore from '../outbox/outboxStore.js';
import retryUnlistedWrites from '../outbox/retryUnlistedWrites.js';
import sendEntry from '../outbox/sendEntry.js';

export default async function openAccount(userId) {
    const cache = persistCache(userId);
    const outbox = createOutbox({
        store: outboxStore,
        storage: createOutboxStorage(userId),
        network: onlineManager,
        sendEntry,
    });
    outboxStore.setState({ outbox });
    // A failure only leaves the files until the next start.
    removeOrphanedFiles(userId).catch(noop);
    await cache.restored;
    await outbox.start();
    retryUnlistedWrites();

    // Unsent writes stay stored until this account signs in again.
    return async function closeAccount() {
        outbox.stop();
        await cache.erase();
    };
}
