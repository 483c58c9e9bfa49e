/** A receipt holds the sequence of the last committed write of an outbox entry or its replacements. */
import { FORMAT_VERSION } from './records.js';
import { DAY_MS } from './time.js';

const RECEIPT_LIFETIME_MS = 30 * DAY_MS;

export function getReceiptPath({ receiptId }) {
    return `writeReceipts/${receiptId}`;
}

export function buildReceipt({ userId, sequence }, now) {
    return { v: FORMAT_VERSION, userId, sequence, expiresAt: new Date(now + RECEIPT_LIFETIME_MS) };
}

export function isEntryCommitted(entry, storedReceipt) {
    return storedReceipt?.sequence >= entry.sequence;
}
