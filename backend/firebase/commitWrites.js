/**
 * Commits writes in one request. Unlike setDoc, a transaction is never held back by the SDK
 * and replayed later, so the outbox alone decides when a write is retried or discarded.
 */
import { runTransaction } from 'firebase/firestore';
import { getFirebase } from '../services/registry.js';

export default async function commitWrites(addWrites) {
    await runTransaction(getFirebase().db, async (transaction) => addWrites(transaction), {
        maxAttempts: 1,
    });
}
