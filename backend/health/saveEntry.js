/** Saves a manual value, in stored units. With a `previousDate` it moves that day's entry. */
import deleteEntry from './deleteEntry.js';
import updateManualValue from './storage/updateManualValue.js';

export default async function saveEntry(userId, { date, metric, value, previousDate = date }) {
    await updateManualValue(userId, { date, metric }, () => value);
    if (previousDate !== date) {
        await deleteEntry(userId, { date: previousDate, metric });
    }
}
