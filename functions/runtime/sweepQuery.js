/**
 * Runs `task(snapshot)` for a query's documents, a page at a time, until none is left or the time
 * budget is spent. Failures are thrown at the end, so that they hold up no later page.
 */
import { SECOND_MS } from '../domain/time.js';
import readPages from './readPages.js';
import runForEach from './runForEach.js';
import throwErrors from './throwErrors.js';

/** Sweeps start together, so this leaves 80 s of the sweeper's timeout for their last pages. */
const TIME_BUDGET_MS = 200 * SECOND_MS;

export default async function sweepQuery(
    query,
    task,
    { pageSize, concurrency, timeBudgetMs = TIME_BUDGET_MS } = {},
) {
    const deadline = Date.now() + timeBudgetMs;
    const errors = [];
    for await (const snapshots of readPages(query, pageSize)) {
        await runForEach(snapshots, task, { concurrency }).catch((error) => errors.push(error));
        if (Date.now() >= deadline) break;
    }
    throwErrors(errors);
}
