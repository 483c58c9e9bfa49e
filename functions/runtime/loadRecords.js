/** Reads documents by id in one request. Returns a Map of those that exist, in `ids` order. */
import { toRecord } from '../domain/records.js';
import { db } from './firebase.js';

export default async function loadRecords(collectionName, ids) {
    const refs = [...new Set(ids)].map((id) => db.collection(collectionName).doc(id));
    const snapshots = refs.length > 0 ? await db.getAll(...refs) : [];
    const records = snapshots.filter((snapshot) => snapshot.exists).map(toRecord);
    return new Map(records.map((record) => [record.id, record]));
}
