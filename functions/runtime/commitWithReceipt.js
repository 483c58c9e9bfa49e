/** Commits an action's writes with its outbox entry's receipt, as the rules do for a direct write. */
import * as z from 'zod';
import { idSchema } from '../domain/commonSchemas.js';
import { buildReceipt, getReceiptPath, isEntryCommitted } from '../domain/writeReceipts.js';
import { db } from './firebase.js';

export const outboxEntrySchema = z.object({ receiptId: idSchema, sequence: z.int() });

/** `addWrites(transaction)` does not run for a repeated or overtaken `entry`. */
export default function commitWithReceipt(addWrites, entry, { viewer, now }) {
    const ref = db.doc(getReceiptPath(entry));
    return db.runTransaction(async (transaction) => {
        const receipt = (await transaction.get(ref)).data();
        const isAnotherMembers = receipt && receipt.userId !== viewer.id;
        if (isAnotherMembers || isEntryCommitted(entry, receipt)) return;

        addWrites(transaction);
        transaction.set(ref, buildReceipt({ ...entry, userId: viewer.id }, now));
    });
}
