/** Erases every value that came from the health store, and keeps the manual ones. */
import { readMonth, writeMonth } from './storage/monthStorage.js';
import runHealthWrite from './storage/runHealthWrite.js';
import { updateSettings } from './storage/settingsStorage.js';
import { listStoredMonths } from './storage/storageKeys.js';

export default function eraseSyncedEntries(userId) {
    return runHealthWrite(async () => {
        for (const month of await listStoredMonths(userId)) {
            const { entries, isReadable } = await readMonth(userId, month);
            if (isReadable) {
                const manualEntries = entries.filter((entry) => entry.source === 'manual');
                await writeMonth(userId, month, manualEntries);
            }
        }
        await updateSettings(userId, { syncedAt: null });
    });
}
