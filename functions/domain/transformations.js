/** The dates of a transformation. Dates are 'YYYY-MM-DD' strings. */
import * as z from 'zod';

export const MIN_TRANSFORMATION_DATE = '1940-01-01';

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
