/** Sweep: reruns fan-outs that were interrupted. */
import { MINUTE_MS } from '../domain/time.js';
import { db } from '../runtime/firebase.js';
import runForEach from '../runtime/runForEach.js';
import runFanOut from './runFanOut.js';

const STALLED_AFTER_MS = 2 * MINUTE_MS;
const BATCH_SIZE = 100;
const MAX_CONCURRENT_JOBS = 4;

export default async function resumeFanOuts({ now }) {
    const { docs } = await db
        .collection('fanOutJobs')
        .where('publishedAt', '<', new Date(now - STALLED_AFTER_MS))
        .limit(BATCH_SIZE)
        .get();
    await runForEach(docs, (job) => runFanOut(job.id), { concurrency: MAX_CONCURRENT_JOBS });
}
