import fc from 'fast-check';
import { createEntryFormSchema, toValueFields } from '../../backend/health/entrySchemas.js';
import parseAmount from '../../backend/health/parseAmount.js';
import { DEFAULT_UNITS } from '../../backend/health/units.js';

fc.configureGlobal({ seed: 9 });

const IMPERIAL_UNITS = { weightKg: 'lb', waterMl: 'flOz' };

function submitForm(metric, fields, units = DEFAULT_UNITS) {
    const { data, error } = createEntryFormSchema(units).safeParse({
        metric,
        date: '2026-06-09',
        ...toValueFields(metric, null, units),
        ...fields,
    });
    return { value: data?.value, message: error?.issues[0].message };
}

describe('typed amounts', () => {
    test.each(['82,4', '82.4', ' 82.40 ', '82,4 KG', '82.4 kgs', '८२.४', '٨٢٫٤', '８２．４'])(
        '"%s" is 82.4 kg',
        (amount) => {
            expect(submitForm('weightKg', { amount }).value).toBe(82.4);
        },
    );

    test.each(['2400', '2,400', '2.400', '2 400', '2\u202F400', '2’400', '2400 kcal'])(
        '"%s" is 2400 kcal',
        (amount) => {
            expect(submitForm('kcalIn', { amount }).value).toBe(2400);
        },
    );

    test.each(['', '2,4', '24,00', '-300', '1e3', 'lots'])('"%s" kcal is refused', (amount) => {
        expect(submitForm('kcalIn', { amount }).message).toBe(
            'Enter a whole number, 0 to 20,000 kcal.',
        );
    });

    test('"1,000" fl oz is refused because it could be one or a thousand', () => {
        expect(submitForm('waterMl', { amount: '1,000' }, IMPERIAL_UNITS).message).toMatch(
            /up to two decimals/,
        );
    });

    test('a whole number parses in the notation of any listed locale', () => {
        const locales = fc.constantFrom(
            'en-US',
            'de-DE',
            'fr-FR',
            'de-CH',
            'ar-EG',
            'fa-IR',
            'en-IN',
            'mr-IN',
            'bn-BD',
            'my-MM',
        );
        fc.assert(
            fc.property(fc.nat(200_000), locales, (number, locale) => {
                expect(parseAmount(number.toLocaleString(locale))).toBe(number);
            }),
        );
    });
});

describe('impossible values', () => {
    test.each([
        ['weightKg', '824', 'Enter 20 to 400 kg.'],
        ['restingHr', '5', 'Enter 25 to 200 bpm.'],
        ['steps', '200001', 'Enter 0 to 200,000 steps.'],
        ['workoutMin', '1441', 'Enter 0 to 1,440 min.'],
    ])('%s of %s is refused with the range', (metric, amount, expected) => {
        expect(submitForm(metric, { amount }).message).toBe(expected);
    });

    test('the range is given in the selected unit', () => {
        expect(submitForm('weightKg', { amount: '30' }, IMPERIAL_UNITS).message).toBe(
            'Enter 44.1 to 881.8 lb.',
        );
    });

    test.each([
        ['2999-01-01', 'Choose today or an earlier day.'],
        ['0026-06-09', 'Choose a date in 2000 or later.'],
        ['', 'Choose a date.'],
    ])('the date "%s" is refused', (date, expected) => {
        expect(submitForm('steps', { amount: '1', date }).message).toBe(expected);
    });
});

describe('sleep', () => {
    test.each([
        ['7', '30', 450],
        ['7,5', '', 450],
        ['', '90', 90],
    ])('"%s" hours and "%s" minutes is %i minutes', (hours, minutes, expected) => {
        expect(submitForm('sleepMin', { hours, minutes }).value).toBe(expected);
    });

    test.each([
        ['', '', 'Enter how long you slept.'],
        ['7', '75', 'Enter 0 to 59 minutes.'],
        ['24', '1', 'Enter 0 to 24 hours.'],
    ])('"%s" hours and "%s" minutes is refused', (hours, minutes, expected) => {
        expect(submitForm('sleepMin', { hours, minutes }).message).toBe(expected);
    });
});

describe('switching units, saving and switching back', () => {
    function resaveInKilograms(amount) {
        const { value } = submitForm('weightKg', { amount }, IMPERIAL_UNITS);
        const resaved = submitForm('weightKg', toValueFields('weightKg', value, DEFAULT_UNITS));
        return toValueFields('weightKg', resaved.value, IMPERIAL_UNITS).amount;
    }

    test('keeps 183 lb at 183.0', () => {
        expect(resaveInKilograms('183')).toBe('183.0');
    });

    test('keeps every weight in pounds', () => {
        fc.assert(
            fc.property(fc.integer({ min: 441, max: 8818 }), (tenths) => {
                const amount = (tenths / 10).toFixed(1);
                expect(resaveInKilograms(amount)).toBe(amount);
            }),
        );
    });
});
