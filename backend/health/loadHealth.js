/** Loads an account's settings and the daily values of `months`, and no other month. */
import { resolveDays } from './dailyValues.js';
import { readMonth } from './storage/monthStorage.js';
import { readSettings } from './storage/settingsStorage.js';

export default async function loadHealth(userId, months) {
    const [{ units, connection, syncedAt }, ...records] = await Promise.all([
        readSettings(userId),
        ...months.map((month) => readMonth(userId, month)),
    ]);
    return {
        units,
        connection,
        syncedAt,
        days: resolveDays(records.flatMap((record) => record.entries)),
        unreadableMonths: records
            .filter((record) => !record.isReadable)
            .map((record) => record.month),
    };
}
