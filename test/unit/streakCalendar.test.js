import formatChallengeDates from '../../frontend/helper/formatChallengeDates.js';
import {
    formatTimeLeftToday,
    listMonthWeeks,
    listWeekDates,
} from '../../frontend/helper/streakCalendar.js';

test('a Sunday ends the week that began on Monday', () => {
    const dates = listWeekDates('2027-01-03');
    expect([dates[0], dates[6]]).toEqual(['2026-12-28', '2027-01-03']);
});

test.each([
    ['2027-02', 4, 28],
    ['2028-02', 5, 29],
    ['2026-03', 6, 31],
])('%s has %i weeks that hold its %i days', (month, weekCount, dayCount) => {
    const weeks = listMonthWeeks(month);
    expect(weeks).toHaveLength(weekCount);
    expect(weeks.flat().filter((date) => date.startsWith(month))).toHaveLength(dayCount);
});

test.each([
    ['18:40:00', '5 h 20 min'],
    ['21:00:00', '3 h'],
    ['23:59:59', '1 min'],
])('at %s the time left is %s', (localTime, expected) => {
    expect(formatTimeLeftToday(Date.parse(`2026-06-10T${localTime}`))).toBe(expected);
});

test('the dates of a challenge that spans two years name both', () => {
    expect(formatChallengeDates({ startDate: '2026-12-10', daysMet: 30 })).toBe(
        '10 Dec 2026 – 8 Jan 2027',
    );
});
