/** Deletes the manual value of a date and metric, which shows the synced value again. */
import updateManualValue from './storage/updateManualValue.js';

export default function deleteEntry(userId, { date, metric }) {
    return updateManualValue(userId, { date, metric }, () => null);
}
