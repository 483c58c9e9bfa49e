/** Runs `task(item)` for every item, then throws if any failed. One failure does not skip the rest. */
import { limitAsync } from 'es-toolkit/promise';

const DEFAULT_CONCURRENCY = 25;

export default async function runForEach(items, task, { concurrency = DEFAULT_CONCURRENCY } = {}) {
    const runTask = limitAsync(async (item) => task(item), concurrency);
    const results = await Promise.allSettled(items.map(runTask));
    const errors = results
        .filter(({ status }) => status === 'rejected')
        .flatMap(({ reason }) => (reason instanceof AggregateError ? reason.errors : [reason]));
    if (errors.length > 0) {
        const stacks = new Set(errors.map((error) => error.stack));
        throw new AggregateError(errors, [...stacks].join('\n'));
    }
}
