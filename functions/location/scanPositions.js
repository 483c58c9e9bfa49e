/** Reads the positions of discoverable members around a cell, outward by band, within a read budget. */
import { sumBy } from 'es-toolkit/math';
import listCellFilters from '../domain/listCellFilters.js';
import { toRecord } from '../domain/records.js';
import { db } from '../runtime/firebase.js';

const MAX_READS = 100;
const MAX_CONCURRENT_QUERIES = 3;

async function loadPositions({ field, values }, { afterKey, limit }) {
    const query = db
        .collection('positions')
        .where('discoverable', '==', true)
        .where(field, 'in', values)
        .orderBy('sortKey')
        .limit(limit);
    const { docs } = await (afterKey ? query.startAfter(afterKey) : query).get();
    return docs.map(toRecord);
}

/**
 * Returns up to `pageSize` positions that satisfy `isIncluded`, and the cursor after them.
 * The cursor holds a random `sortKey`, never the id of a member who was filtered out.
 */
export default async function scanPositions({
    originCell,
    radiusKm,
    cursor,
    pageSize,
    isIncluded,
}) {
    const filters = listCellFilters(originCell, radiusKm);
    const positions = [];
    let { filterIndex, afterKey } = cursor ?? { filterIndex: 0, afterKey: null };
    let readCount = 0;

    while (filterIndex < filters.length && positions.length < pageSize) {
        const limit = pageSize - positions.length;
        // In a dense area the first query fills the page, so it runs alone.
        const queryCount = readCount === 0 ? 1 : MAX_CONCURRENT_QUERIES;
        if (readCount + queryCount * limit > MAX_READS) break;

        const [firstFilter, ...laterFilters] = filters.slice(filterIndex, filterIndex + queryCount);
        const results = await Promise.all([
            loadPositions(firstFilter, { afterKey, limit }),
            ...laterFilters.map((filter) => loadPositions(filter, { limit })),
        ]);
        // A query with no results is billed as one read.
        readCount += sumBy(results, (records) => Math.max(1, records.length));

        for (const records of results) {
            const remainingCount = pageSize - positions.length;
            const consumedRecords = records.slice(0, remainingCount);
            positions.push(...consumedRecords.filter(isIncluded));
            if (consumedRecords.length === remainingCount) {
                afterKey = consumedRecords.at(-1).sortKey;
                break;
            }
            filterIndex += 1;
            afterKey = null;
        }
    }
    const nextCursor = filterIndex < filters.length ? { filterIndex, afterKey } : null;
    return { positions, nextCursor };
}
