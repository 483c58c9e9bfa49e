/** The stored format of one month. Rows are tuples because Android's AsyncStorage holds 6 MB. */
import * as z from 'zod';
import { METRICS } from '../metrics.js';

const FORMAT_VERSION = 1;

const rowSchema = z.tuple([
    z.iso.date(),
    z.enum(METRICS),
    z.enum(['device', 'manual']),
    z.number(),
    z.number(),
]);
const monthSchema = z.object({ v: z.literal(FORMAT_VERSION), rows: z.array(rowSchema) });

/** A date and metric have at most one entry from each source. */
export function getEntryId({ date, metric, source }) {
    return `${date}_${metric}_${source}`;
}

export function serializeMonth(entries) {
    const rows = entries.map(({ date, metric, source, value, updatedAt }) => [
        date,
        metric,
        source,
        value,
        updatedAt,
    ]);
    return JSON.stringify({ v: FORMAT_VERSION, rows });
}

/** Throws if `text` is corrupt or has another version. */
export function parseMonth(text) {
    const { rows } = monthSchema.parse(JSON.parse(text));
    return rows.map(([date, metric, source, value, updatedAt]) => ({
        date,
        metric,
        source,
        value,
        updatedAt,
    }));
}
