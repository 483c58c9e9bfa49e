/** Runs one read-modify-write at a time, then refreshes the screens that show health data. */
import { Mutex } from 'es-toolkit';
import UserError from '../../../functions/domain/UserError.js';
import healthQueryClient from '../healthQueryClient.js';

const WRITE_FAILED_MESSAGE =
    'That could not be saved on this phone. Free up some space and try again.';

const mutex = new Mutex();

async function refreshQueries() {
    // Invalidation alone would keep a first read that started before the write.
    await healthQueryClient.cancelQueries();
    healthQueryClient.removeQueries({ type: 'inactive' });
    await healthQueryClient.invalidateQueries();
}

export default async function runHealthWrite(write) {
    await mutex.acquire();
    try {
        return await write();
    } catch (error) {
        // No `cause`: a storage error can quote the value, and causes reach crash reports.
        throw error instanceof UserError ? error : new UserError(WRITE_FAILED_MESSAGE);
    } finally {
        mutex.release();
        await refreshQueries();
    }
}
