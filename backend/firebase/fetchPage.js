/** Reads one page of a collection from the server, as `{ items, nextCursor }`. */
import { getNextCursor } from '../../functions/domain/cursors.js';
import { toRecord } from '../../functions/domain/records.js';
import buildQuery from './buildQuery.js';
import loadFirestore from './loadFirestore.js';

export default async function fetchPage(collectionName, { filters, orderField, cursor, pageSize }) {
    const firestore = await loadFirestore();
    const { docs } = await firestore.getDocsFromServer(
        buildQuery(firestore, collectionName, { filters, orderField, cursor, maxCount: pageSize }),
    );
    return { items: docs.map(toRecord), nextCursor: getNextCursor(docs, orderField, pageSize) };
}
