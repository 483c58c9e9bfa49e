/** Updates fields of a member-owned document. */
import commitWrites from './commitWrites.js';

export default function updateRecord(path, fields) {
    return commitWrites((transaction, { getRef }) => transaction.update(getRef(path), fields));
}
