/** Smoothing and rate of change for `{ date, value }` readings, oldest first, with any gaps. */
import { meanBy, sumBy } from 'es-toolkit';
import { DAY_MS, DAYS_PER_WEEK } from '../../functions/domain/time.js';

const SMOOTHING_SIGMA_DAYS = 3;

function toPoints(readings) {
    return readings.map(({ date, value }) => ({ day: Date.parse(date) / DAY_MS, value }));
}

/** Replaces each value with a Gaussian average weighted by distance in days, not by index. */
export function smoothReadings(readings) {
    const points = toPoints(readings);
    return points.map(({ day }, index) => {
        const getWeight = (point) =>
            Math.exp(-(((point.day - day) / SMOOTHING_SIGMA_DAYS) ** 2) / 2);
        const weightedSum = sumBy(points, (point) => getWeight(point) * point.value);
        return { date: readings[index].date, value: weightedSum / sumBy(points, getWeight) };
    });
}

/** Returns the least-squares change per week, or null if the readings span less than a week. */
export function getWeeklyRate(readings) {
    const points = toPoints(readings);
    if (points.length === 0 || points.at(-1).day - points[0].day < DAYS_PER_WEEK) {
        return null;
    }
    const meanDay = meanBy(points, (point) => point.day);
    const meanValue = meanBy(points, (point) => point.value);
    const covariance = sumBy(points, ({ day, value }) => (day - meanDay) * (value - meanValue));
    const variance = sumBy(points, ({ day }) => (day - meanDay) ** 2);
    return (covariance / variance) * DAYS_PER_WEEK;
}
