/**
 * Sweep: purges each deleted account twice. The final pass runs after the member's last ID token
 * has expired, and removes what an upload or a trigger wrote during the first.
 */
import { HOUR_MS, MINUTE_MS } from '../domain/time.js';
import { db } from '../runtime/firebase.js';
import sweepQuery from '../runtime/sweepQuery.js';
import purgeMember from './purgeMember.js';

export const FINAL_PASS_DELAY_MS = HOUR_MS;
/** Longer than the sweeper's timeout. A job that was interrupted is due again after it. */
export const PURGE_LEASE_MS = 5 * MINUTE_MS;
const PAGE_SIZE = 20;

async function runJob(job, context) {
    await job.ref.update({ dueAt: new Date(context.now + PURGE_LEASE_MS) });
    await purgeMember(job.id, context);
    if (job.get('isFinalPass')) {
        await job.ref.delete();
    } else {
        await job.ref.update({
            isFinalPass: true,
            dueAt: new Date(context.now + FINAL_PASS_DELAY_MS),
        });
    }
}

export default function purgeDeletedAccounts(context) {
    const due = db.collection('deletionJobs').where('dueAt', '<=', new Date(context.now));
    return sweepQuery(due, (job) => runJob(job, context), { pageSize: PAGE_SIZE });
}
