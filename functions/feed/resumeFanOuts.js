/** Sweep: reruns fan-outs that were interrupted. */
import { MINUTE_MS } from '../domain/time.js';
import { db } from '../runtime/firebase.js';
import runFanOut from './runFanOut.js';

const STALLED_AFTER_MS = 2 * MINUTE_MS;
const BATCH_SIZE = 20;

export default async function resumeFanOuts({ now }) {
    const { docs } = await db
        .collection('fanOutJobs')
        .where('publishedAt', '<', new Date(now - STALLED_AFTER_MS))
        .limit(BATCH_SIZE)
        .get();
    for (const job of docs) await runFanOut(job.id);
}
