/** Reads one page of a collection from the server, as `{ items, nextCursor }`. */
import {
    collection,
    documentId,
    getDocsFromServer,
    limit,
    orderBy,
    query,
    startAfter,
    Timestamp,
} from 'firebase/firestore';
import { decodeCursor, getNextCursor } from '../../functions/domain/cursors.js';
import { toRecord } from '../../functions/domain/records.js';
import { getFirebase } from '../services/registry.js';

export default async function fetchPage(collectionName, { filters, orderField, cursor, pageSize }) {
    const pageQuery = query(
        collection(getFirebase().db, collectionName),
        ...filters,
        orderBy(orderField, 'desc'),
        orderBy(documentId(), 'desc'),
        ...(cursor ? [startAfter(...decodeCursor(cursor, Timestamp))] : []),
        limit(pageSize),
    );
    const { docs } = await getDocsFromServer(pageQuery);
    return { items: docs.map(toRecord), nextCursor: getNextCursor(docs, orderField, pageSize) };
}
