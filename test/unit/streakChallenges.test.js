import { range } from 'es-toolkit/math';
import {
    addActiveDate,
    addChallenge,
    CHALLENGE_LENGTHS,
    EMPTY_STREAK,
    evaluateChallenge,
    getLatestChallenge,
    markChallengeAbandoned,
    pruneChallenges,
} from '../../functions/domain/challenges.js';
import { addDays } from '../../functions/domain/time.js';

const getDate = (dayIndex) => addDays('2026-05-01', dayIndex);
const startOn = (streak, id, dayIndex) =>
    addChallenge(streak, { id, lengthDays: 30 }, getDate(dayIndex));
const buildStreak = (dayCount) =>
    range(dayCount)
        .map(getDate)
        .reduce(addActiveDate, startOn(EMPTY_STREAK, 'first', 0));
const listStates = (streak) => streak.recentChallenges.map(({ state }) => state);

test.each(CHALLENGE_LENGTHS)('a %i-day challenge completes on its last day', (lengthDays) => {
    const challenge = { startDate: getDate(0), lengthDays };
    const dates = range(lengthDays).map(getDate);
    expect(evaluateChallenge(challenge, dates.slice(0, -1), dates.at(-1)).state).toBe('active');
    expect(evaluateChallenge(challenge, dates, dates.at(-1)).state).toBe('completed');
});

test('a completed challenge stays completed after later misses', () => {
    expect(getLatestChallenge(buildStreak(30), getDate(90)).state).toBe('completed');
});

test('an abandoned challenge stops counting', () => {
    const abandoned = markChallengeAbandoned(buildStreak(3), 'first', getDate(3));
    const challenge = getLatestChallenge(addActiveDate(abandoned, getDate(3)), getDate(9));
    expect(challenge).toMatchObject({ state: 'abandoned', daysMet: 3 });
});

test('a failed challenge cannot be abandoned', () => {
    expect(() => markChallengeAbandoned(buildStreak(3), 'first', getDate(4))).toThrow(
        'already ended',
    );
});

describe('a late upload after a restart', () => {
    test('does not make two challenges active', () => {
        const restarted = startOn(buildStreak(3), 'second', 4);
        expect(listStates(addActiveDate(restarted, getDate(3)))).toEqual(['failed', 'active']);
    });

    test('completes the replaced challenge if it was its last day', () => {
        const restarted = startOn(buildStreak(29), 'second', 30);
        expect(listStates(addActiveDate(restarted, getDate(29)))).toEqual(['completed', 'active']);
    });
});

describe('pruneChallenges', () => {
    const listKeptIds = (restartIndex) =>
        pruneChallenges(startOn(buildStreak(3), 'second', restartIndex).recentChallenges).map(
            ({ id }) => id,
        );

    test('keeps a miss that a late upload can still fill', () => {
        expect(listKeptIds(4)).toEqual(['first', 'second']);
    });

    test('drops an older miss', () => {
        expect(listKeptIds(10)).toEqual(['second']);
    });
});
