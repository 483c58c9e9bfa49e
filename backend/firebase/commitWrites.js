/**
 * Commits writes in one request. The Lite SDK never holds a write back to replay it later, so the
 * outbox alone decides when a write is retried or discarded.
 */
import { withTimeout } from 'es-toolkit/promise';
import {
    buildReceipt,
    getReceiptPath,
    isEntryCommitted,
} from '../../functions/domain/writeReceipts.js';
import fetchRecord from './fetchRecord.js';
import loadFirestore from './loadFirestore.js';

const TIMEOUT_MS = 15_000;

async function isAlreadyCommitted(entry) {
    return isEntryCommitted(entry, await fetchRecord(getReceiptPath(entry)));
}

/**
 * @param addWrites `(transaction, { getRef(path), serverTimestamp })`
 * @param entry The outbox entry being sent, if any. Its receipt is committed with the writes, and
 *   the rules deny a receipt whose sequence does not rise, so a repeated or late attempt has no effect.
 * @returns Whether this call committed the writes.
 */
export default async function commitWrites(addWrites, entry) {
    const { db, doc, runTransaction, serverTimestamp } = (await loadFirestore()).lite;
    const getRef = (path) => doc(db, path);

    async function fillTransaction(transaction) {
        await addWrites(transaction, { getRef, serverTimestamp });
        if (entry) transaction.set(getRef(getReceiptPath(entry)), buildReceipt(entry, Date.now()));
    }

    try {
        await withTimeout(
            () => runTransaction(db, fillTransaction, { maxAttempts: 1 }),
            TIMEOUT_MS,
        );
        return true;
    } catch (error) {
        const isDenied = error.code === 'permission-denied';
        if (entry && isDenied && (await isAlreadyCommitted(entry))) return false;
        throw error;
    }
}
