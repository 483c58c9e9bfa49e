/** The fields of an outbox entry that a direct write needs for its receipt. */
import { randomUUID } from 'node:crypto';

export default function buildOutboxEntry(member) {
    return { userId: member.id, receiptId: randomUUID(), sequence: 1 };
}
