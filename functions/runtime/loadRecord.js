/** Reads one document as a record, or null if it does not exist. */
import { toRecord } from '../domain/records.js';
import { db } from './firebase.js';

export default async function loadRecord(collectionName, id) {
    return toRecord(await db.collection(collectionName).doc(id).get());
}
