/** Stops syncing. The values synced so far stay until eraseSyncedEntries. */
import runHealthWrite from './storage/runHealthWrite.js';
import { updateSettings } from './storage/settingsStorage.js';

export default function disconnectHealth(userId) {
    return runHealthWrite(() => updateSettings(userId, { connection: 'off' }));
}
