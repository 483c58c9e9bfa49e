/** Returns a Map from post id to the viewer's like or save. A query reads only those that exist. */
import { chunk } from 'es-toolkit/array';
import { toRecord } from '../domain/records.js';
import { db } from '../runtime/firebase.js';

const MAX_IN_FILTER_VALUES = 30;

export default async function loadViewerRecords(collectionName, postIds, viewer) {
    const query = db.collection(collectionName).where('userId', '==', viewer.id);
    const results = await Promise.all(
        chunk(postIds, MAX_IN_FILTER_VALUES).map((ids) => query.where('postId', 'in', ids).get()),
    );
    const records = results.flatMap(({ docs }) => docs.map(toRecord));
    return new Map(records.map((record) => [record.postId, record]));
}
