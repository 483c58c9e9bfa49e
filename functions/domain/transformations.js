/** The dates of a transformation. Dates are 'YYYY-MM-DD' strings. */
import dayjs from 'dayjs';
import * as z from 'zod';

export const MIN_TRANSFORMATION_DATE = '1940-01-01';

const MAX_DAYS_SHOWN_AS_DAYS = 13;
const MAX_WEEKS_SHOWN_AS_WEEKS = 16;

/** Creates the schema that requires beforeDate < afterDate <= today. */
export function createTransformationDatesSchema(today) {
    const dateSchema = z.iso
        .date({ error: 'Choose a date.', abort: true })
        .refine((date) => date >= MIN_TRANSFORMATION_DATE, 'Check the year.')
        .refine((date) => date <= today, "This date can't be in the future.");
    return z
        .object({ beforeDate: dateSchema, afterDate: dateSchema })
        .refine(({ beforeDate, afterDate }) => beforeDate < afterDate, {
            path: ['afterDate'],
            error: 'The after date must be later than the before date.',
        });
}

function formatUnit(count, unit) {
    return `${count} ${unit}${count === 1 ? '' : 's'}`;
}

export function formatTimeBetween(beforeDate, afterDate) {
    const countUnits = (unit) => dayjs(afterDate).diff(beforeDate, unit);
    if (countUnits('day') <= MAX_DAYS_SHOWN_AS_DAYS) return formatUnit(countUnits('day'), 'day');
    if (countUnits('week') <= MAX_WEEKS_SHOWN_AS_WEEKS)
        return formatUnit(countUnits('week'), 'week');

    return Object.entries({ year: countUnits('year'), month: countUnits('month') % 12 })
        .filter(([, count]) => count > 0)
        .map(([unit, count]) => formatUnit(count, unit))
        .join(' ');
}
