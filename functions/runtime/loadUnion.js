/** Runs queries in parallel and returns their distinct records, in query order. */
import { uniqBy } from 'es-toolkit/array';
import { toRecord } from '../domain/records.js';

export default async function loadUnion(queries) {
    const results = await Promise.all(queries.map((query) => query.get()));
    const records = results.flatMap(({ docs }) => docs.map(toRecord));
    return uniqBy(records, (record) => record.id);
}
