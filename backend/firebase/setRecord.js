/** Writes a whole member-owned document, with the server's time in `timestampField`. */
import { FORMAT_VERSION } from '../../functions/domain/records.js';
import commitWrites from './commitWrites.js';

export default function setRecord(path, fields, { entry, timestampField = 'createdAt' } = {}) {
    return commitWrites(
        (transaction, { getRef, serverTimestamp }) =>
            transaction.set(getRef(path), {
                ...fields,
                v: FORMAT_VERSION,
                [timestampField]: serverTimestamp(),
            }),
        entry,
    );
}
