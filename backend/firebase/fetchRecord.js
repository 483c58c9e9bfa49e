/** Reads a document from the server. Returns null if it is missing or hidden by the rules. */
import { getDocFromServer } from 'firebase/firestore';
import { toRecord } from '../../functions/domain/records.js';
import getDocumentRef from './getDocumentRef.js';

export default async function fetchRecord(path) {
    try {
        return toRecord(await getDocFromServer(getDocumentRef(path)));
    } catch (error) {
        if (error.code === 'permission-denied') return null;
        throw error;
    }
}
