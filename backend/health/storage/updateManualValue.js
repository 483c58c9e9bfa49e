/** Sets the manual entry of a date and metric to `getNextValue(shownValue)`; null removes it. */
import dayjs from 'dayjs';
import UserError from '../../../functions/domain/UserError.js';
import { getValue, resolveDays } from '../dailyValues.js';
import { getMonth } from '../dateRanges.js';
import { isPossibleValue } from '../metrics.js';
import { describeRange, getUnit } from '../units.js';
import { getEntryId } from './monthFormat.js';
import { readMonth, writeMonth } from './monthStorage.js';
import runHealthWrite from './runHealthWrite.js';
import { readSettings } from './settingsStorage.js';

export default function updateManualValue(userId, { date, metric }, getNextValue) {
    return runHealthWrite(async () => {
        const { month, entries, isReadable } = await readMonth(userId, getMonth(date));
        if (!isReadable) {
            const monthName = dayjs(date).format('MMMM YYYY');
            throw new UserError(
                `${monthName} can’t be read. Open that month in the Tracker and reset it first.`,
            );
        }
        const value = getNextValue(getValue(resolveDays(entries), date, metric));
        if (value !== null && !isPossibleValue(metric, value)) {
            const { units } = await readSettings(userId);
            throw new UserError(`A day can hold ${describeRange(metric, getUnit(metric, units))}.`);
        }
        const entry = { date, metric, source: 'manual', value, updatedAt: Date.now() };
        const otherEntries = entries.filter((other) => getEntryId(other) !== getEntryId(entry));
        await writeMonth(userId, month, value === null ? otherEntries : [...otherEntries, entry]);
    });
}
