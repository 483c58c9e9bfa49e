/** Refreshes the synced values of a connected account. It never shows a permission prompt. */
import { toLocalDate } from '../../functions/domain/time.js';
import runHealthWrite from './storage/runHealthWrite.js';
import { readSettings } from './storage/settingsStorage.js';
import { FULL_SYNC_DAY_COUNT, readSource, storeSyncResult } from './syncSteps.js';

// Health Connect limits the rate of reads, so only a day's first sync reads the full range.
const RECENT_DAY_COUNT = 3;

export default async function syncHealth(userId, source) {
    const { connection, syncedAt } = await readSettings(userId);
    if (connection === 'off') {
        return;
    }
    const hasSyncedToday =
        connection === 'connected' &&
        syncedAt !== null &&
        toLocalDate(syncedAt) === toLocalDate(Date.now());
    const result = await readSource(
        source,
        hasSyncedToday ? RECENT_DAY_COUNT : FULL_SYNC_DAY_COUNT,
    );
    await runHealthWrite(async () => {
        // The member may have disconnected or deleted the account during the read.
        const latestSettings = await readSettings(userId);
        if (latestSettings.connection !== 'off') {
            await storeSyncResult(userId, result);
        }
    });
}
