/** Runs `task(snapshot)` for every document that matches a query, one page at a time. */
import readPages from './readPages.js';
import runForEach from './runForEach.js';

export default async function runForEachDocument(query, task) {
    for await (const snapshots of readPages(query)) await runForEach(snapshots, task);
}
