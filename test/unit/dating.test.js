import fc from 'fast-check';
import * as z from 'zod';
import getSwipeAction from '../../frontend/helper/dating/getSwipeAction.js';
import { createTokenKey, decryptToken, encryptToken } from '../../functions/runtime/tokens.js';
import {
    areDatersCompatible,
    GENDERS,
    getDatingAge,
    getFirstName,
    INTENTS,
    isHiddenByGym,
} from '../../functions/domain/dating.js';
import { createDatingProfileSchema } from '../../functions/domain/datingSchemas.js';

const NOW = Date.UTC(2026, 5, 15, 12);
const PROPERTY_OPTIONS = { seed: 8, numRuns: 500 };
const DATER = {
    birthDate: '1996-01-01',
    cell: '15000:10000',
    photos: ['photo'],
    bio: '',
    gender: 'woman',
    interestedIn: GENDERS,
    intent: 'both',
    minAge: 18,
    maxAge: 99,
    maxKm: 5,
    isHiddenFromGym: false,
};

const daterArbitrary = fc
    .record({
        gender: fc.constantFrom(...GENDERS),
        interestedIn: fc.shuffledSubarray(GENDERS, { minLength: 1 }),
        intent: fc.constantFrom(...INTENTS),
    })
    .map((fields) => ({ ...DATER, ...fields }));

describe('filters', () => {
    test('compatibility is the same in both directions', () => {
        const property = fc.property(daterArbitrary, daterArbitrary, (viewer, candidate) => {
            expect(areDatersCompatible(candidate, viewer, NOW)).toBe(
                areDatersCompatible(viewer, candidate, NOW),
            );
        });
        fc.assert(property, PROPERTY_OPTIONS);
    });

    test.each([
        [30, 30, true],
        [31, 40, false],
        [18, 29, false],
    ])('the range %i–%i includes age 30: %s', (minAge, maxAge, expected) => {
        const other = { ...DATER, minAge, maxAge };
        expect(areDatersCompatible(DATER, other, NOW)).toBe(expected);
        expect(areDatersCompatible(other, DATER, NOW)).toBe(expected);
    });

    test('members without a home gym do not share one', () => {
        const dater = { homeGymId: null, isHiddenFromGym: true };
        expect(isHiddenByGym(dater, dater)).toBe(false);
    });

    test('members of one gym meet if neither hides', () => {
        const dater = { homeGymId: 'gym1', isHiddenFromGym: false };
        expect(isHiddenByGym(dater, dater)).toBe(false);
    });
});

test('a member who is 18 in their time zone but not yet in UTC is shown as 18', () => {
    expect(getDatingAge('2008-06-16', NOW)).toBe(18);
});

test.each([
    [' Ana  Ribeiro', 'Ana'],
    ['Zoë\u00a0Papadakis', 'Zoë'],
    ['نور حداد', 'نور'],
    ['Mo', 'Mo'],
])('the first name of "%s" is "%s"', (name, expected) => {
    expect(getFirstName(name)).toBe(expected);
});

describe('the Dating Profile schema', () => {
    const parseFields = (fields) =>
        createDatingProfileSchema(z.any()).safeParse({ ...DATER, ...fields });

    test('reads ages as typed', () => {
        expect(parseFields({ minAge: ' 25 ', maxAge: '40' }).data).toMatchObject({
            minAge: 25,
            maxAge: 40,
        });
    });

    test.each([
        ['minAge', { minAge: 17 }],
        ['minAge', { minAge: '' }],
        ['maxAge', { maxAge: 'forty' }],
        ['maxAge', { minAge: 40, maxAge: 39 }],
        ['photos', { photos: [] }],
        ['photos', { photos: Array(7).fill('photo') }],
        ['interestedIn', { interestedIn: [] }],
        ['maxKm', { maxKm: 7 }],
        ['bio', { bio: 'a'.repeat(201) }],
    ])('reports an error on %s (case %#)', (field, fields) => {
        expect(parseFields(fields).error.issues).toMatchObject([{ path: [field] }]);
    });
});

describe('a token', () => {
    const tokenKey = createTokenKey();

    test('decrypts only with the key that encrypted it', () => {
        const property = fc.property(fc.string(), (userId) => {
            const token = encryptToken(userId, tokenKey);
            expect(decryptToken(token, tokenKey)).toBe(userId);
            expect(decryptToken(token, createTokenKey())).toBeNull();
        });
        fc.assert(property, PROPERTY_OPTIONS);
    });

    test('that is arbitrary text decrypts to null', () => {
        const property = fc.property(fc.string(), (text) => decryptToken(text, tokenKey) === null);
        fc.assert(property, PROPERTY_OPTIONS);
    });
});

test.each([
    ['a full drag right', 120, 0, 'like'],
    ['a full drag left', -120, 0, 'pass'],
    ['a short flick right', 50, 900, 'like'],
    ['a short slow drag', 80, 100, null],
    ['a fast movement of a few points', 15, 2000, null],
    ['a full drag that is flicked back', 130, -900, null],
])('the action of %s', (title, translationX, velocityX, expected) => {
    expect(getSwipeAction({ translationX, velocityX })).toBe(expected);
});
