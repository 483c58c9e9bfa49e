/** Reads one page of a query. The document id breaks ties, so no document repeats or is skipped. */
import { FieldPath, Timestamp } from 'firebase-admin/firestore';
import { decodeCursor, getNextCursor } from '../domain/cursors.js';
import { toRecord } from '../domain/records.js';

export default async function loadPage(query, { orderBy, direction = 'desc', cursor, pageSize }) {
    const ordered = query.orderBy(orderBy, direction).orderBy(FieldPath.documentId(), direction);
    const resumed = cursor ? ordered.startAfter(...decodeCursor(cursor, Timestamp)) : ordered;
    const { docs } = await resumed.limit(pageSize).get();
    return { records: docs.map(toRecord), nextCursor: getNextCursor(docs, orderBy, pageSize) };
}
