/** Returns the records of `query` whose `field` is in `values`. Only the matches cost a read. */
import { chunk } from 'es-toolkit/array';
import { MAX_IN_FILTER_VALUES } from '../domain/records.js';
import loadUnion from './loadUnion.js';

export default function loadWhereIn(query, field, values) {
    const valueChunks = chunk(values, MAX_IN_FILTER_VALUES);
    return loadUnion(valueChunks.map((valueChunk) => query.where(field, 'in', valueChunk)));
}
