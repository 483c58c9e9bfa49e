/** A HealthSource with the middle of each metric's range on every day. */
import { listDates } from '../../../backend/health/dateRanges.js';
import { METRIC_RANGES, METRICS } from '../../../backend/health/metrics.js';

function createReadings(date) {
    return Object.entries(METRIC_RANGES).map(([metric, { min, max }]) => ({
        date,
        metric,
        value: (min + max) / 2,
    }));
}

export default {
    name: 'Test Health',
    requestAccess: async () => 'granted',
    readDays: async (dateRange) => ({
        status: 'granted',
        metrics: METRICS,
        readings: listDates(dateRange).flatMap(createReadings),
    }),
};
