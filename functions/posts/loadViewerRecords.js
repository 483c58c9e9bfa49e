/** Returns a Map from post id to the viewer's like or save. */
import { db } from '../runtime/firebase.js';
import loadWhereIn from '../runtime/loadWhereIn.js';

export default async function loadViewerRecords(collectionName, postIds, viewer) {
    const query = db.collection(collectionName).where('userId', '==', viewer.id);
    const records = await loadWhereIn(query, 'postId', postIds);
    return new Map(records.map((record) => [record.postId, record]));
}
