/** Saves the unit in which a metric is typed and shown. Stored values do not change. */
import runHealthWrite from './storage/runHealthWrite.js';
import { readSettings, updateSettings } from './storage/settingsStorage.js';

export default function saveUnit(userId, { metric, unitId }) {
    return runHealthWrite(async () => {
        const { units } = await readSettings(userId);
        await updateSettings(userId, { units: { ...units, [metric]: unitId } });
    });
}
