/** Reads one page of a query. The document id breaks ties, so no document repeats or is skipped. */
import { FieldPath, Timestamp } from 'firebase-admin/firestore';
import { decodeCursor, encodeCursor, getNextCursor } from '../domain/cursors.js';
import { toRecord } from '../domain/records.js';

export default async function loadPage(query, { orderBy, direction = 'desc', cursor, pageSize }) {
    const ordered = query.orderBy(orderBy, direction).orderBy(FieldPath.documentId(), direction);
    const resumed = cursor ? ordered.startAfter(...decodeCursor(cursor, Timestamp)) : ordered;
    const { docs } = await resumed.limit(pageSize).get();
    const records = docs.map(toRecord);
    const nextCursor = getNextCursor(docs, orderBy, pageSize);

    /** For document ids that contain a member's id: resumes after the last record that is shown. */
    function getVisibleCursor(isVisible) {
        const lastVisible = nextCursor && docs[records.findLastIndex(isVisible)];
        return lastVisible ? encodeCursor(lastVisible.get(orderBy), lastVisible.id) : nextCursor;
    }

    return { records, nextCursor, getVisibleCursor };
}
