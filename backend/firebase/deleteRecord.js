/** Deletes a member-owned document. */
import commitWrites from './commitWrites.js';

export default function deleteRecord(path) {
    return commitWrites((transaction, { getRef }) => transaction.delete(getRef(path)));
}
