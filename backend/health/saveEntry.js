/** Saves a manual value, in stored units, for a date and metric. */
import updateManualValue from './storage/updateManualValue.js';

export default function saveEntry(userId, { date, metric, value }) {
    return updateManualValue(userId, { date, metric }, () => value);
}
