/**
 * Commits writes in one request. Unlike setDoc, a transaction is never held back by the SDK
 * and replayed later, so the outbox alone decides when a write is retried or discarded.
 */
import loadFirestore from './loadFirestore.js';

/** @param addWrites `(transaction, { getRef(path), serverTimestamp })` */
export default async function commitWrites(addWrites) {
    const { db, doc, runTransaction, serverTimestamp } = await loadFirestore();
    const helpers = { getRef: (path) => doc(db, path), serverTimestamp };
    await runTransaction(db, async (transaction) => addWrites(transaction, helpers), {
        maxAttempts: 1,
    });
}
