import fc from 'fast-check';
import {
    calculateStreak,
    getCreditedDate,
    getCurrentStreak,
    MAX_UPLOAD_DELAY_MS,
} from '../../functions/domain/streak.js';
import { addDays, toLocalDate } from '../../functions/domain/time.js';

const listDates = (firstDate, count) =>
    Array.from({ length: count }, (_, index) => addDays(firstDate, index));

describe('calculateStreak', () => {
    test('a missed day resets current and keeps best', () => {
        const dates = [...listDates('2026-05-01', 3), '2026-05-05'];
        expect(calculateStreak(dates)).toMatchObject({ current: 1, best: 3 });
    });

    test('three days across the Berlin clock change count as 3', () => {
        const dates = [
            toLocalDate(Date.parse('2026-03-28T23:30+01:00'), 60),
            toLocalDate(Date.parse('2026-03-29T23:30+02:00'), 120),
            toLocalDate(Date.parse('2026-03-30T00:10+02:00'), 120),
        ];
        expect(calculateStreak(dates).current).toBe(3);
    });

    test('a post on an earlier local date after flying Tokyo to Honolulu keeps the streak', () => {
        const honoluluDate = toLocalDate(Date.parse('2026-06-10T22:00-10:00'), -600);
        expect(calculateStreak([...listDates('2026-06-07', 5), honoluluDate]).current).toBe(5);
    });

    test('the order and repetition of dates do not change the result', () => {
        const dates = fc.array(fc.nat(40).map((offset) => addDays('2026-02-10', offset)));
        const property = fc.property(dates, (arrivals) => {
            expect(calculateStreak([...arrivals.toReversed(), ...arrivals])).toEqual(
                calculateStreak(arrivals),
            );
        });
        fc.assert(property, { seed: 1 });
    });
});

describe('getCreditedDate', () => {
    const post = { tappedAt: Date.parse('2026-05-01T23:50+02:00'), utcOffsetMin: 120 };

    test('a post uploaded the next morning counts for the day of the tap', () => {
        expect(getCreditedDate(post, Date.parse('2026-05-02T07:00+02:00'))).toBe('2026-05-01');
    });

    test('a post that arrives after more than 48 hours counts for the day of arrival', () => {
        expect(getCreditedDate(post, post.tappedAt + MAX_UPLOAD_DELAY_MS + 1)).toBe('2026-05-03');
    });

    test('a post from the future counts for the day of arrival', () => {
        expect(getCreditedDate(post, Date.parse('2026-04-30T12:00+02:00'))).toBe('2026-04-30');
    });
});

describe('getCurrentStreak', () => {
    const streak = calculateStreak(listDates('2026-05-01', 3));

    test('today is not a miss', () => {
        expect(getCurrentStreak(streak, '2026-05-04')).toBe(3);
    });

    test('a whole missed day shows 0', () => {
        expect(getCurrentStreak(streak, '2026-05-05')).toBe(0);
    });
});
