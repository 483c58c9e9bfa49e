/** The age rule, handles, addresses and code entry. */
import fc from 'fast-check';
import parseCodeText from '../../frontend/helper/parseCodeText.js';
import { handleSchema } from '../../functions/domain/accountSchemas.js';
import { calculateAge, isAdult } from '../../functions/domain/age.js';
import { addressSchema } from '../../functions/domain/authSchemas.js';
import { addDays } from '../../functions/domain/time.js';

const PROPERTY_OPTIONS = { seed: 18 };

const getMessage = (schema, input) => schema.safeParse(input).error.issues[0].message;

describe('age', () => {
    const birthDates = fc.nat(40_000).map((dayCount) => addDays('1920-01-01', dayCount));

    test('someone born on 2008-02-29 is an adult from 2026-03-01', () => {
        expect(isAdult('2008-02-29', '2026-02-28')).toBe(false);
        expect(isAdult('2008-02-29', '2026-03-01')).toBe(true);
    });

    test('adulthood starts exactly on the 18th birthday', () => {
        const property = fc.property(birthDates, (birthDate) => {
            const date = new Date(birthDate);
            date.setUTCFullYear(date.getUTCFullYear() + 18);
            const birthday = date.toISOString().slice(0, 10);

            expect(isAdult(birthDate, addDays(birthday, -1))).toBe(false);
            expect(isAdult(birthDate, birthday)).toBe(true);
        });
        fc.assert(property, PROPERTY_OPTIONS);
    });

    test('from one day to the next, age stays the same or grows by one', () => {
        const property = fc.property(birthDates, fc.nat(40_000), (birthDate, dayCount) => {
            const today = addDays(birthDate, dayCount);
            const growth =
                calculateAge(birthDate, addDays(today, 1)) - calculateAge(birthDate, today);

            expect([0, 1]).toContain(growth);
        });
        fc.assert(property, PROPERTY_OPTIONS);
    });
});

describe('a handle', () => {
    test('is the same whatever its case, surrounding spaces or leading @', () => {
        const property = fc.property(fc.stringMatching(/^[a-z0-9._]{3,24}$/), (handle) => {
            expect(handleSchema.parse(` @${handle.toUpperCase()} `)).toBe(handle);
        });
        fc.assert(property, PROPERTY_OPTIONS);
    });

    test('is either refused or made of 3 to 24 allowed characters', () => {
        const unit = fc.oneof(
            { arbitrary: fc.constantFrom(...'abZ09._'), weight: 12 },
            fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
        );
        const property = fc.property(fc.string({ unit, maxLength: 30, size: 'max' }), (text) => {
            const { success, data } = handleSchema.safeParse(text);

            expect(!success || /^[a-z0-9._]{3,24}$/.test(data)).toBe(true);
        });
        fc.assert(property, PROPERTY_OPTIONS);
    });

    test.each([
        ['ir\u043En_cat', '"\u043E" can\'t be used. Use Latin letters'],
        ['iron cat', "A space can't be used."],
        ['ab', 'A handle has 3 to 24 characters.'],
        ['a'.repeat(25), 'A handle has 3 to 24 characters.'],
    ])('"%s" is refused with the reason', (handle, reason) => {
        expect(getMessage(handleSchema, handle)).toContain(reason);
    });
});

describe('an address', () => {
    test.each([
        [' Sam@Example.com ', 'sam@example.com'],
        ["o'neil+gym@example.co.uk", "o'neil+gym@example.co.uk"],
        ['+44 7700 900123', '+447700900123'],
        ['+44 (0)7700 900123', '+447700900123'],
        ['(+44) 7700-900123', '+447700900123'],
        ['0044 7700 900123', '+447700900123'],
        ['\u202A+1 (202) 555\u20110123\u202C', '+12025550123'],
    ])('"%s" is read as %s', (text, expected) => {
        expect(addressSchema.parse(text)).toBe(expected);
    });

    test.each([
        ['  ', 'Enter your email or phone number.'],
        ['sam@example', 'Check that email address.'],
        ['sam@example.com\nBcc: ben@example.com', 'Check that email address.'],
        ['07700 900123', 'Start your number with its country code, like +44 or +1.'],
        ['+44 77', 'Check that phone number.'],
    ])('%j is refused with the reason', (text, reason) => {
        expect(getMessage(addressSchema, text)).toBe(reason);
    });
});

test.each([
    ['123 456', '', '123456'],
    ['123456 is your Liftfolk code. It works for 10 minutes.', '', '123456'],
    ['12345', '123456', '12345'],
    ['1234567', '123456', '7'],
    ['123456654321', '123456', '654321'],
    ['123456 ', '123456', '123456'],
])('the code field reads "%s" after "%s" as "%s"', (text, previousCode, expected) => {
    expect(parseCodeText(text, previousCode)).toBe(expected);
});
