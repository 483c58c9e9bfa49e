/** Creates a member-owned document. Repeating the call after a lost reply succeeds. */
import { serverTimestamp } from 'firebase/firestore';
import { FORMAT_VERSION } from '../../functions/domain/records.js';
import commitWrites from './commitWrites.js';
import fetchRecord from './fetchRecord.js';
import getDocumentRef from './getDocumentRef.js';

export default async function createRecord(path, fields) {
    const data = { ...fields, v: FORMAT_VERSION, createdAt: serverTimestamp() };
    try {
        await commitWrites((transaction) => transaction.set(getDocumentRef(path), data));
    } catch (error) {
        // The rules see a repeated create as an update, and deny it.
        const isRepeat = error.code === 'permission-denied' && (await fetchRecord(path)) !== null;
        if (!isRepeat) throw error;
    }
}
