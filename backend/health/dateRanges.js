/** Inclusive ranges of calendar dates: `{ startDate, endDate }`. */
import { range, uniq } from 'es-toolkit';
import { addDays, countDaysBetween } from '../../functions/domain/time.js';

export function getRangeEndingOn(endDate, dayCount) {
    return { startDate: addDays(endDate, 1 - dayCount), endDate };
}

/** Returns the zero-based index of `date` in the range. */
export function getDayIndex({ startDate }, date) {
    return countDaysBetween(startDate, date);
}

export function countDays(dateRange) {
    return getDayIndex(dateRange, dateRange.endDate) + 1;
}

export function listDates(dateRange) {
    return range(countDays(dateRange)).map((index) => addDays(dateRange.startDate, index));
}

export function isInRange({ startDate, endDate }, date) {
    return date >= startDate && date <= endDate;
}

/** Returns the 'YYYY-MM' of a date. */
export function getMonth(date) {
    return date.slice(0, 7);
}

export function listMonths(dateRange) {
    return uniq(listDates(dateRange).map(getMonth));
}
