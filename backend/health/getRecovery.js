/** Computes a day's recovery score, 0 to 100, and the points that sleep and heart rate added. */
import { clamp, medianBy } from 'es-toolkit';
import { getValue, listMissingMetrics, listReadings } from './dailyValues.js';
import { getRangeEndingOn } from './dateRanges.js';

export const BASE_SCORE = 50;
export const TARGET_SLEEP_MIN = 420;
export const BASELINE_DAY_COUNT = 14;
const MAX_POINTS = 25;
const SLEEP_SPREAD_MIN = 120;
const HEART_RATE_SPREAD_BPM = 5;

function toPoints(difference, spread) {
    return clamp((MAX_POINTS * difference) / spread, -MAX_POINTS, MAX_POINTS);
}

export default function getRecovery(days, date) {
    const missingMetrics = listMissingMetrics(days, date, ['sleepMin', 'restingHr']);
    if (missingMetrics.length > 0) {
        return { score: null, missingMetrics };
    }
    const sleepMin = getValue(days, date, 'sleepMin');
    const restingHr = getValue(days, date, 'restingHr');
    const baselineReadings = listReadings(
        days,
        'restingHr',
        getRangeEndingOn(date, BASELINE_DAY_COUNT),
    );
    const baselineHr = medianBy(baselineReadings, (reading) => reading.value);
    const sleepPoints = toPoints(sleepMin - TARGET_SLEEP_MIN, SLEEP_SPREAD_MIN);
    const heartRatePoints = toPoints(baselineHr - restingHr, HEART_RATE_SPREAD_BPM);
    const score = Math.round(BASE_SCORE + sleepPoints + heartRatePoints);
    return { score, missingMetrics, sleepMin, sleepPoints, restingHr, baselineHr, heartRatePoints };
}
