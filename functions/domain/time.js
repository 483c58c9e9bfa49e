/** Durations, and calendar dates as 'YYYY-MM-DD' strings that no time zone can shift. */
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAYS_PER_WEEK = 7;

const DATE_FORMAT = 'YYYY-MM-DD';

/** Returns this device's offset at `timestamp`, in minutes east of UTC. */
export function getUtcOffsetMin(timestamp) {
    return 0 - new Date(timestamp).getTimezoneOffset();
}

export function toLocalDate(timestamp, utcOffsetMin = getUtcOffsetMin(timestamp)) {
    return dayjs.utc(timestamp + utcOffsetMin * MINUTE_MS).format(DATE_FORMAT);
}

export function countDaysBetween(earlierDate, laterDate) {
    return (Date.parse(laterDate) - Date.parse(earlierDate)) / DAY_MS;
}

export function addDays(date, dayCount) {
    return dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);
}
