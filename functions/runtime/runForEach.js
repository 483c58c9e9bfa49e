/** Runs `task(item)` for every item, then throws if any failed. One failure does not skip the rest. */
import { limitAsync } from 'es-toolkit/promise';
import throwErrors from './throwErrors.js';

const DEFAULT_CONCURRENCY = 25;

export default async function runForEach(items, task, { concurrency = DEFAULT_CONCURRENCY } = {}) {
    const runTask = limitAsync(async (item) => task(item), concurrency);
    const results = await Promise.allSettled(items.map(runTask));
    throwErrors(results.filter(({ status }) => status === 'rejected').map(({ reason }) => reason));
}
