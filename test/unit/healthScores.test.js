import fc from 'fast-check';
import { resolveDays } from '../../backend/health/dailyValues.js';
import getCalorieBalance from '../../backend/health/getCalorieBalance.js';
import getRecovery from '../../backend/health/getRecovery.js';
import { addDays } from '../../functions/domain/time.js';

fc.configureGlobal({ seed: 9 });

const DATE = '2026-06-09';

/** Builds daily values from `{ [days from DATE]: { [metric]: value } }`. */
function buildDays(valuesByOffset) {
    const entries = Object.entries(valuesByOffset).flatMap(([offset, values]) =>
        Object.entries(values).map(([metric, value]) => ({
            date: addDays(DATE, Number(offset)),
            metric,
            value,
            source: 'manual',
        })),
    );
    return resolveDays(entries);
}

function getScore({ sleepMin, restingHr }) {
    const days = buildDays({
        [-2]: { restingHr: 60 },
        [-1]: { restingHr: 60 },
        0: { sleepMin, restingHr },
    });
    return getRecovery(days, DATE).score;
}

describe('calorie balance', () => {
    test('2,400 in and 2,700 out is -300', () => {
        expect(
            getCalorieBalance(buildDays({ 0: { kcalIn: 2400, kcalOut: 2700 } }), DATE).balance,
        ).toBe(-300);
    });

    test('a missing side is not zero', () => {
        expect(getCalorieBalance(buildDays({ 0: { kcalIn: 2400 } }), DATE)).toMatchObject({
            balance: null,
            missingMetrics: ['kcalOut'],
        });
    });

    test('an entered zero is not missing', () => {
        expect(
            getCalorieBalance(buildDays({ 0: { kcalIn: 0, kcalOut: 2000 } }), DATE).balance,
        ).toBe(-2000);
    });
});

describe('recovery', () => {
    test.each([
        [480, 58, 73],
        [420, 60, 50],
        [900, 30, 100],
        [60, 120, 0],
    ])(
        'sleep %i and resting heart rate %i against a baseline of 60 scores %i',
        (sleepMin, restingHr, expected) => {
            expect(getScore({ sleepMin, restingHr })).toBe(expected);
        },
    );

    test('names the missing input instead of scoring', () => {
        expect(getRecovery(buildDays({ 0: { sleepMin: 480 } }), DATE)).toEqual({
            score: null,
            missingMetrics: ['restingHr'],
        });
    });

    test('the baseline is the median of the 14 days up to and including the date', () => {
        const days = buildDays({
            [-14]: { restingHr: 100 },
            [-13]: { restingHr: 62 },
            0: { sleepMin: 420, restingHr: 58 },
            1: { restingHr: 100 },
        });
        expect(getRecovery(days, DATE).baselineHr).toBe(60);
    });

    test('more sleep and a lower heart rate never lower the score', () => {
        fc.assert(
            fc.property(fc.nat(1400), fc.integer({ min: 26, max: 200 }), (sleepMin, restingHr) => {
                const improvedScore = getScore({
                    sleepMin: sleepMin + 10,
                    restingHr: restingHr - 1,
                });
                expect(improvedScore).toBeGreaterThanOrEqual(getScore({ sleepMin, restingHr }));
            }),
        );
    });
});
