/** Asks for read access to `source` and runs the first sync. Resolves to the connection state. */
import runHealthWrite from './storage/runHealthWrite.js';
import { FULL_SYNC_DAY_COUNT, readSource, storeSyncResult } from './syncSteps.js';

export default async function connectHealth(userId, source) {
    const status = await source.requestAccess().catch(() => 'failed');
    const result =
        status === 'granted' ? await readSource(source, FULL_SYNC_DAY_COUNT) : { status };
    return runHealthWrite(() => storeSyncResult(userId, result));
}
