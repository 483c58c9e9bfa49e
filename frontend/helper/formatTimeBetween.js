/** Formats the time between two 'YYYY-MM-DD' dates: "9 days", "1 year 2 months". */
import dayjs from 'dayjs';
import formatQuantity from './formatQuantity.js';

const MAX_DAYS_SHOWN_AS_DAYS = 13;
const MAX_WEEKS_SHOWN_AS_WEEKS = 16;

export default function formatTimeBetween(beforeDate, afterDate) {
    const countUnits = (unit) => dayjs(afterDate).diff(beforeDate, unit);
    if (countUnits('day') <= MAX_DAYS_SHOWN_AS_DAYS)
        return formatQuantity(countUnits('day'), 'day');
    if (countUnits('week') <= MAX_WEEKS_SHOWN_AS_WEEKS)
        return formatQuantity(countUnits('week'), 'week');

    return Object.entries({ year: countUnits('year'), month: countUnits('month') % 12 })
        .filter(([, count]) => count > 0)
        .map(([unit, count]) => formatQuantity(count, unit))
        .join(' ');
}
