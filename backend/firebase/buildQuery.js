/** Builds a Firestore query in descending order of `orderField`. */
import { compact } from 'es-toolkit/array';
import { decodeCursor } from '../../functions/domain/cursors.js';

/**
 * @param options.filters A list of `[field, operator, value]`.
 * @param options.cursor The query starts after it, and ends at `endCursor` or else at `maxCount`.
 */
export default function buildQuery(firestore, collectionName, options) {
    const { collection, db, documentId, endAt, limit, orderBy, query, startAfter, where } =
        firestore;
    const { filters, orderField, cursor, endCursor, maxCount } = options;
    const toValues = (position) => decodeCursor(position, firestore.Timestamp);
    const constraints = [
        ...filters.map((filter) => where(...filter)),
        ...(orderField ? [orderBy(orderField, 'desc'), orderBy(documentId(), 'desc')] : []),
        cursor && startAfter(...toValues(cursor)),
        endCursor ? endAt(...toValues(endCursor)) : limit(maxCount),
    ];
    return query(collection(db, collectionName), ...compact(constraints));
}
