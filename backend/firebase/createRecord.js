/** Creates an outbox entry's document, unless it exists. Returns whether this call created it. */
import commitWrites from './commitWrites.js';
import setRecord from './setRecord.js';

export default async function createRecord(path, fields, entry) {
    try {
        return await setRecord(path, fields, { entry });
    } catch (error) {
        if (error.code !== 'permission-denied') throw error;
        // The rules see a create over an existing document as an update, and deny it.
        // The receipt is still committed, so that a late attempt at an earlier delete is denied.
        await commitWrites(async (transaction, { getRef }) => {
            const snapshot = await transaction.get(getRef(path));
            if (!snapshot.exists()) throw error;
        }, entry);
        return false;
    }
}
