/** Deletes a member-owned document. */
import commitWrites from './commitWrites.js';
import getDocumentRef from './getDocumentRef.js';

export default function deleteRecord(path) {
    return commitWrites((transaction) => transaction.delete(getDocumentRef(path)));
}
