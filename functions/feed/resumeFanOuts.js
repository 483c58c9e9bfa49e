/** Sweep: reruns fan-outs that were interrupted. */
import { MINUTE_MS } from '../domain/time.js';
import { db } from '../runtime/firebase.js';
import sweepQuery from '../runtime/sweepQuery.js';
import runFanOut from './runFanOut.js';

const STALLED_AFTER_MS = 2 * MINUTE_MS;
const SWEEP_OPTIONS = { pageSize: 20, concurrency: 4 };

export default function resumeFanOuts({ now }) {
    const stalled = db
        .collection('fanOutJobs')
        .where('publishedAt', '<', new Date(now - STALLED_AFTER_MS));
    return sweepQuery(stalled, (job) => runFanOut(job.id), SWEEP_OPTIONS);
}
