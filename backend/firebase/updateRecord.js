/** Updates fields of a member-owned document. `entry` is the outbox entry being sent, if any. */
import commitWrites from './commitWrites.js';

export default function updateRecord(path, fields, entry) {
    return commitWrites(
        (transaction, { getRef }) => transaction.update(getRef(path), fields),
        entry,
    );
}
