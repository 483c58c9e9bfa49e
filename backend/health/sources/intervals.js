/** Turns `{ start, end }` intervals, in epoch milliseconds, into readings per local day. */
import dayjs from 'dayjs';
import { groupBy, sortBy, sumBy } from 'es-toolkit';
import { addDays, HOUR_MS, MINUTE_MS, toLocalDate } from '../../../functions/domain/time.js';

const MAX_WAKE_GAP_MS = 2 * HOUR_MS;

/** Returns the local midnights that enclose a date range. */
export function getLocalBounds({ startDate, endDate }) {
    return { start: dayjs(startDate).toDate(), end: dayjs(addDays(endDate, 1)).toDate() };
}

/** Extends a date range to the previous day, on which its first night starts. */
export function includePreviousNight({ startDate, endDate }) {
    return { startDate: addDays(startDate, -1), endDate };
}

/** Trims the start of each interval to the end of those before it, and drops the covered ones. */
function trimOverlaps(intervals) {
    const trimmed = [];
    for (const interval of sortBy(intervals, ['start', 'end'])) {
        const start = Math.max(interval.start, trimmed.at(-1)?.end ?? interval.start);
        if (start < interval.end) {
            trimmed.push({ ...interval, start });
        }
    }
    return trimmed;
}

function sumMinutesByDate(metric, periods, getTimestamp) {
    const periodsByDate = groupBy(periods, (period) => toLocalDate(getTimestamp(period)));
    return Object.entries(periodsByDate).map(([date, datePeriods]) => ({
        date,
        metric,
        value: sumBy(datePeriods, (period) => period.durationMs) / MINUTE_MS,
    }));
}

/** Counts overlapping sleep once, and credits a whole night to the day on which it ends. */
export function toSleepReadings(intervals) {
    const sessions = [];
    for (const { start, end } of trimOverlaps(intervals)) {
        const session = sessions.at(-1);
        if (session && start - session.end <= MAX_WAKE_GAP_MS) {
            session.end = end;
            session.durationMs += end - start;
        } else {
            sessions.push({ end, durationMs: end - start });
        }
    }
    return sumMinutesByDate('sleepMin', sessions, (session) => session.end);
}

/**
 * Counts a workout that two apps recorded once, on the day on which it starts.
 * Each workout's `activeRatio` is the fraction of its interval that was not paused.
 */
export function toWorkoutReadings(workouts) {
    const periods = trimOverlaps(workouts).map(({ start, end, activeRatio }) => ({
        start,
        durationMs: (end - start) * activeRatio,
    }));
    return sumMinutesByDate('workoutMin', periods, (period) => period.start);
}
