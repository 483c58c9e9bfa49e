/** Creates a member-owned document. Repeating the call after a lost reply succeeds. */
import fetchRecord from './fetchRecord.js';
import setRecord from './setRecord.js';

export default async function createRecord(path, fields) {
    try {
        await setRecord(path, fields);
    } catch (error) {
        // The rules see a repeated create as an update, and deny it.
        const isRepeat = error.code === 'permission-denied' && (await fetchRecord(path)) !== null;
        if (!isRepeat) throw error;
    }
}
