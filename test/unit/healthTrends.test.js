import fc from 'fast-check';
import { getWeeklyRate, smoothReadings } from '../../backend/health/trends.js';
import getAxisTicks from '../../frontend/helper/health/getAxisTicks.js';
import { addDays } from '../../functions/domain/time.js';

fc.configureGlobal({ seed: 9 });

function buildReading(dayIndex, value) {
    return { date: addDays('2026-03-10', dayIndex), value };
}

const dayIndexesWithGaps = fc
    .uniqueArray(fc.integer({ min: 1, max: 28 }))
    .map((indexes) => [0, ...indexes.sort((a, b) => a - b), 29]);

describe('weekly rate', () => {
    test.each([
        ['no reading', []],
        ['one reading', [buildReading(0, 80)]],
        ['readings less than a week apart', [buildReading(0, 80), buildReading(6, 82)]],
    ])('is null with %s', (_title, readings) => {
        expect(getWeeklyRate(readings)).toBeNull();
    });

    test('recovers a steady loss whatever the gaps', () => {
        fc.assert(
            fc.property(dayIndexesWithGaps, (dayIndexes) => {
                const readings = dayIndexes.map((index) => buildReading(index, 82 - 0.1 * index));
                expect(getWeeklyRate(readings)).toBeCloseTo(-0.7);
            }),
        );
    });
});

describe('smoothing', () => {
    test('damps a one-day spike', () => {
        const readings = [80, 80, 80, 83, 80, 80, 80].map((value, index) =>
            buildReading(index, value),
        );
        expect(smoothReadings(readings)[3].value).toBeCloseTo(80.5, 1);
    });

    test('does not blend readings across a three-week gap', () => {
        const [first] = smoothReadings([buildReading(0, 90), buildReading(21, 80)]);
        expect(first.value).toBeCloseTo(90);
    });
});

describe('axis ticks', () => {
    test.each([
        [80, 80, [79, 80, 81]],
        [80.2, 81.9, [80, 81, 82]],
        [0, 0, [0, 1]],
        [0, 11_800, [0, 5000, 10_000, 15_000]],
    ])('%d to %d gives %j', (min, max, expected) => {
        expect(getAxisTicks(min, max)).toEqual(expected);
    });

    test('enclose any range in at most five ticks', () => {
        fc.assert(
            fc.property(fc.nat(4000), fc.nat(2_000_000), (minTenths, spanTenths) => {
                const [min, max] = [minTenths / 10, (minTenths + spanTenths) / 10];
                const ticks = getAxisTicks(min, max);
                expect(ticks[0]).toBeLessThanOrEqual(min);
                expect(ticks.at(-1)).toBeGreaterThanOrEqual(max);
                expect(ticks.length).toBeLessThanOrEqual(5);
            }),
        );
    });
});
