/** Deletes a member-owned document. `entry` is the outbox entry being sent, if any. */
import commitWrites from './commitWrites.js';

export default function deleteRecord(path, entry) {
    return commitWrites((transaction, { getRef }) => transaction.delete(getRef(path)), entry);
}
