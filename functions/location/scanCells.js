/**
 * Reads a collection of grid positions outward by distance band, within a read budget. A cursor is
 * `{ filterIndex, afterKey }`: one of the cell filters, and the last `sortKey` read from it.
 */
import { sumBy } from 'es-toolkit/math';
import * as z from 'zod';
import { idSchema } from '../domain/commonSchemas.js';
import { toRecord } from '../domain/records.js';

export const MIN_PAGE_SIZE = 10;
export const FIRST_CURSOR = { filterIndex: 0, afterKey: null };
export const scanCursorSchema = z.object({
    filterIndex: z.int().min(0),
    afterKey: idSchema.nullable(),
});

/** The caller reads up to this many more documents for each returned record. */
const LOOKUPS_PER_RECORD = 2;
const DENSE_LIMIT = 20;
const SPARSE_LIMIT = 3;
const MAX_CONCURRENT_QUERIES = 10;
/** With a smaller `maxReads`, a scan reads nothing. */
export const MIN_SCAN_READS = SPARSE_LIMIT * (1 + LOOKUPS_PER_RECORD);

/** In a dense area one query fills a page. In a sparse one, several small queries run at once. */
function planRound(isSparse, remainingReads) {
    const recordCount = Math.floor(remainingReads / (1 + LOOKUPS_PER_RECORD));
    if (!isSparse) return { queryCount: 1, limit: Math.min(DENSE_LIMIT, recordCount) };
    const queryCount = Math.min(MAX_CONCURRENT_QUERIES, Math.floor(recordCount / SPARSE_LIMIT));
    return { queryCount, limit: SPARSE_LIMIT };
}

async function loadFilterPage(query, { field, values }, { afterKey, limit }) {
    const ordered = query.where(field, 'in', values).orderBy('sortKey');
    const { docs } = await (afterKey ? ordered.startAfter(afterKey) : ordered).limit(limit).get();
    return docs.map(toRecord);
}

/** Discards the pages after the first full one, whose remaining records must be returned first. */
async function readRound(query, cellFilters, { filterIndex, afterKey }, { queryCount, limit }) {
    const pages = await Promise.all(
        cellFilters
            .slice(filterIndex, filterIndex + queryCount)
            .map((filter, index) =>
                loadFilterPage(query, filter, { afterKey: index === 0 ? afterKey : null, limit }),
            ),
    );
    // A query with no results is billed as one read.
    const readCount = sumBy(pages, (page) => Math.max(1, page.length));
    const fullIndex = pages.findIndex((page) => page.length === limit);
    if (fullIndex === -1) {
        const nextIndex = filterIndex + pages.length;
        const isFinished = nextIndex >= cellFilters.length;
        const nextCursor = isFinished ? null : { filterIndex: nextIndex, afterKey: null };
        return { records: pages.flat(), nextCursor, readCount };
    }
    const records = pages.slice(0, fullIndex + 1).flat();
    const nextCursor = { filterIndex: filterIndex + fullIndex, afterKey: records.at(-1).sortKey };
    return { records, nextCursor, readCount };
}

/**
 * Returns `{ records, nextCursor, readCount }`. It stops once MIN_PAGE_SIZE records satisfy
 * `isIncluded`, or before its reads and the caller's lookups could exceed `maxReads`.
 */
export default async function scanCells(query, { cellFilters, cursor, maxReads, isIncluded }) {
    const records = [];
    let nextCursor = cursor;
    let readCount = 0;
    let isSparse = false;

    while (nextCursor && records.length < MIN_PAGE_SIZE) {
        const remainingReads = maxReads - readCount - records.length * LOOKUPS_PER_RECORD;
        if (remainingReads < MIN_SCAN_READS) break;

        const plan = planRound(isSparse, remainingReads);
        const round = await readRound(query, cellFilters, nextCursor, plan);
        const hasReadWholeFilters = !nextCursor.afterKey && !round.nextCursor?.afterKey;
        isSparse = hasReadWholeFilters && round.records.length < plan.queryCount * SPARSE_LIMIT;
        records.push(...round.records.filter(isIncluded));
        nextCursor = round.nextCursor;
        readCount += round.readCount;
    }
    return { records, nextCursor, readCount };
}
