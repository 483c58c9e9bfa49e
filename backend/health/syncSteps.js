/** The two steps of a sync: read recent days from a HealthSource, then store the result. */
import { round } from 'es-toolkit';
import { toLocalDate } from '../../functions/domain/time.js';
import { getMonth, getRangeEndingOn, isInRange, listMonths } from './dateRanges.js';
import { isPossibleValue } from './metrics.js';
import { readMonth, writeMonth } from './storage/monthStorage.js';
import { updateSettings } from './storage/settingsStorage.js';

export const FULL_SYNC_DAY_COUNT = 30;
const WEIGHT_DECIMALS = 3;

function toSyncedEntry({ date, metric, value }) {
    const decimals = metric === 'weightKg' ? WEIGHT_DECIMALS : 0;
    return { date, metric, source: 'device', value: round(value, decimals), updatedAt: Date.now() };
}

/** Never rejects: a failed read has the status 'failed'. */
export async function readSource(source, dayCount) {
    const dateRange = getRangeEndingOn(toLocalDate(Date.now()), dayCount);
    const result = await source.readDays(dateRange).catch(() => ({ status: 'failed' }));
    return { ...result, dateRange, isFullSync: dayCount === FULL_SYNC_DAY_COUNT };
}

async function replaceSyncedEntries(userId, { dateRange, metrics, readings }) {
    const isReplaced = ({ date, metric, source }) =>
        source === 'device' && metrics.includes(metric) && isInRange(dateRange, date);
    const syncedEntries = readings
        .map(toSyncedEntry)
        .filter((entry) => isReplaced(entry) && isPossibleValue(entry.metric, entry.value));
    for (const month of listMonths(dateRange)) {
        const { entries, isReadable } = await readMonth(userId, month);
        if (isReadable) {
            await writeMonth(userId, month, [
                ...entries.filter((entry) => !isReplaced(entry)),
                ...syncedEntries.filter((entry) => getMonth(entry.date) === month),
            ]);
        }
    }
}

/** Resolves to the new connection state. Call it inside runHealthWrite. */
export async function storeSyncResult(userId, result) {
    if (result.status !== 'granted') {
        await updateSettings(userId, { connection: result.status });
        return result.status;
    }
    await replaceSyncedEntries(userId, result);
    // HealthKit reports a denial as no data, so an empty month prompts the member to check access.
    const connection = result.isFullSync && result.readings.length === 0 ? 'empty' : 'connected';
    await updateSettings(userId, { connection, syncedAt: Date.now() });
    return connection;
}
