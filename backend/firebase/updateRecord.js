/** Updates fields of a member-owned document. */
import commitWrites from './commitWrites.js';
import getDocumentRef from './getDocumentRef.js';

export default function updateRecord(path, fields) {
    return commitWrites((transaction) => transaction.update(getDocumentRef(path), fields));
}
