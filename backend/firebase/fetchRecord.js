/** Reads a document from the server. Returns null if it is missing or hidden by the rules. */
import { toRecord } from '../../functions/domain/records.js';
import loadFirestore from './loadFirestore.js';

export default async function fetchRecord(path) {
    const { db, doc, getDocFromServer } = await loadFirestore();
    try {
        return toRecord(await getDocFromServer(doc(db, path)));
    } catch (error) {
        if (error.code === 'permission-denied') return null;
        throw error;
    }
}
