/** The rules of the Add entry form, and the conversion between its text fields and a stored value. */
import * as z from 'zod';
import { toLocalDate } from '../../functions/domain/time.js';
import { isPossibleValue, METRICS } from './metrics.js';
import parseAmount from './parseAmount.js';
import { describeRange, getUnit, toAmount } from './units.js';

export const EARLIEST_ENTRY_DATE = '2000-01-01';
const MINUTES_PER_HOUR = 60;

export const entryDateSchema = z.iso
    .date({ error: 'Choose a date.', abort: true })
    .refine((date) => date >= EARLIEST_ENTRY_DATE, 'Choose a date in 2000 or later.')
    .refine((date) => date <= toLocalDate(Date.now()), 'Choose today or an earlier day.');

/** Returns the form's text fields for a stored value, which they keep as `exactValue`. */
export function toValueFields(metric, value, units) {
    const fields = { amount: '', hours: '', minutes: '', exactValue: value };
    if (value === null) {
        return fields;
    }
    if (metric === 'sleepMin') {
        const hours = String(Math.floor(value / MINUTES_PER_HOUR));
        return { ...fields, hours, minutes: String(value % MINUTES_PER_HOUR) };
    }
    const unit = getUnit(metric, units);
    return { ...fields, amount: toAmount(value, unit).toFixed(unit.decimals) };
}

function parseSleepFields(fields) {
    if (!fields.hours.trim() && !fields.minutes.trim()) {
        return { field: 'hours', error: 'Enter how long you slept.' };
    }
    const hours = parseAmount(fields.hours.trim() || '0', { allowsFraction: true });
    const minutes = parseAmount(fields.minutes.trim() || '0');
    if (hours === null) {
        return { field: 'hours', error: 'Enter 0 to 24 hours.' };
    }
    if (minutes === null || (hours > 0 && minutes >= MINUTES_PER_HOUR)) {
        return { field: 'minutes', error: 'Enter 0 to 59 minutes.' };
    }
    return { field: 'hours', value: Math.round(hours * MINUTES_PER_HOUR) + minutes };
}

function parseAmountField({ metric, amount: text, exactValue }, unit) {
    const allowsFraction = unit.decimals > 0;
    const amount = parseAmount(text.replace(new RegExp(`${unit.symbol}s?\\s*$`, 'i'), ''), {
        allowsFraction,
    });
    if (amount === null) {
        const expected = allowsFraction ? 'a number with up to two decimals' : 'a whole number';
        return { field: 'amount', error: `Enter ${expected}, ${describeRange(metric, unit)}.` };
    }
    // Converting the rounded text back would move 184.0 lb to 184.1 after a save in kilograms.
    const isUnchanged = exactValue !== null && amount === toAmount(exactValue, unit);
    return { field: 'amount', value: isUnchanged ? exactValue : amount * unit.factor };
}

/** Returns `{ field, value }` with the value in stored units, or `{ field, error }`. */
export function parseValueFields(fields, units) {
    const { metric } = fields;
    const unit = getUnit(metric, units);
    const result =
        metric === 'sleepMin' ? parseSleepFields(fields) : parseAmountField(fields, unit);
    if (result.error || isPossibleValue(metric, result.value)) {
        return result;
    }
    return { field: result.field, error: `Enter ${describeRange(metric, unit)}.` };
}

/** Creates the schema that turns the form's fields into `{ metric, date, value }`. */
export function createEntryFormSchema(units) {
    return z
        .object({
            metric: z.enum(METRICS),
            date: entryDateSchema,
            amount: z.string(),
            hours: z.string(),
            minutes: z.string(),
            exactValue: z.number().nullable(),
        })
        .transform((fields, context) => {
            const { field, value, error } = parseValueFields(fields, units);
            if (error) {
                context.addIssue({ code: 'custom', path: [field], message: error });
                return z.NEVER;
            }
            return { metric: fields.metric, date: fields.date, value };
        });
}
