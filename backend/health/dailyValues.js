/** Resolves entries to the one value shown for each date and metric, and reads the result. */
import { isInRange } from './dateRanges.js';

/**
 * Returns `{ [date]: { [metric]: { value, source, syncedValue } } }`.
 * A manual entry overrides the synced entry of the same date and metric.
 */
export function resolveDays(entries) {
    const days = {};
    for (const { date, metric, source, value } of entries) {
        days[date] ??= {};
        const reading = days[date][metric] ?? { value, source, syncedValue: null };
        days[date][metric] =
            source === 'manual'
                ? { ...reading, value, source }
                : { ...reading, syncedValue: value };
    }
    return days;
}

export function getReading(days, date, metric) {
    return days[date]?.[metric] ?? null;
}

export function getValue(days, date, metric) {
    return getReading(days, date, metric)?.value ?? null;
}

/** Lists a metric's readings in `dateRange`, oldest first. */
export function listReadings(days, metric, dateRange) {
    return Object.keys(days)
        .filter((date) => isInRange(dateRange, date) && days[date][metric])
        .sort()
        .map((date) => ({ date, ...days[date][metric] }));
}

export function listMissingMetrics(days, date, metrics) {
    return metrics.filter((metric) => getReading(days, date, metric) === null);
}
