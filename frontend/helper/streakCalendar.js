/** The weeks, months and time left that the Streak screen shows. Weeks start on Monday. */
import dayjs from 'dayjs';
import { range } from 'es-toolkit/math';
import { addDays, DAYS_PER_WEEK, MINUTE_MS } from '../../functions/domain/time.js';

const MAX_WEEKS_PER_MONTH = 6;

export function listWeekDates(date) {
    const daysSinceMonday = (dayjs(date).day() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
    return range(DAYS_PER_WEEK).map((index) => addDays(date, index - daysSinceMonday));
}

/** Returns the whole weeks that overlap `month`, given as 'YYYY-MM'. */
export function listMonthWeeks(month) {
    return range(MAX_WEEKS_PER_MONTH)
        .map((index) => listWeekDates(addDays(`${month}-01`, index * DAYS_PER_WEEK)))
        .filter((week) => week.some((date) => date.startsWith(month)));
}

/** Formats the time from `now` to this device's next midnight, such as "5 h 20 min". */
export function formatTimeLeftToday(now) {
    const midnight = dayjs(now).add(1, 'day').startOf('day');
    const totalMinutes = Math.ceil(midnight.diff(now) / MINUTE_MS);
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    return [hours && `${hours} h`, minutes && `${minutes} min`].filter(Boolean).join(' ');
}
