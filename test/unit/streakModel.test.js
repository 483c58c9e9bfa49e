/** Compares the streak and challenge logic with a plain day-by-day model of their rules. */
import { range } from 'es-toolkit/math';
import fc from 'fast-check';
import {
    addActiveDate,
    addChallenge,
    EMPTY_STREAK,
    getLatestChallenge,
} from '../../functions/domain/challenges.js';
import { getCurrentStreak } from '../../functions/domain/streak.js';

const PROPERTY_OPTIONS = { seed: 20260328, numRuns: 200 };
const START_EVENT = 'start';

// The range crosses a year's end and a leap day.
const toDate = (dayIndex) => new Date(Date.UTC(2027, 11, 28 + dayIndex)).toISOString().slice(0, 10);

function runModel({ hasPostByDay, startIndex, lengthDays }) {
    const todayIndex = hasPostByDay.length - 1;
    const model = { current: 0, best: 0, daysMet: 0, state: 'active' };
    hasPostByDay.forEach((hasPost, dayIndex) => {
        const isChallengeRunning = dayIndex >= startIndex && model.state === 'active';
        if (hasPost) {
            model.current += 1;
            model.best = Math.max(model.best, model.current);
            if (isChallengeRunning) model.daysMet += 1;
            if (model.daysMet === lengthDays) model.state = 'completed';
        } else if (dayIndex < todayIndex) {
            model.current = 0;
            if (isChallengeRunning) model.state = 'failed';
        }
    });
    return model;
}

function runImplementation({ hasPostByDay, startIndex, lengthDays, events }) {
    const today = toDate(hasPostByDay.length - 1);
    const applyEvent = (streak, event) =>
        event === START_EVENT
            ? addChallenge(streak, { id: 'challenge', lengthDays }, toDate(startIndex))
            : addActiveDate(streak, event);
    const streak = events.reduce(applyEvent, EMPTY_STREAK);
    const { daysMet, state } = getLatestChallenge(streak, today);
    return { current: getCurrentStreak(streak, today), best: streak.best, daysMet, state };
}

/** Shuffles the challenge's start among the posts, some of which arrive more than once. */
function addEvents({ dayCount, missedDaysAgo, repeatedIndexes, startIndex, lengthDays }) {
    const hasPostByDay = range(dayCount)
        .map((daysAgo) => !missedDaysAgo.includes(daysAgo))
        .reverse();
    const postIndexes = [...range(dayCount), ...repeatedIndexes].filter(
        (index) => hasPostByDay[index],
    );
    const events = [START_EVENT, ...postIndexes.map(toDate)];
    return fc.shuffledSubarray(events, { minLength: events.length }).map((shuffled) => ({
        hasPostByDay,
        startIndex: startIndex % dayCount,
        lengthDays,
        events: shuffled,
    }));
}

const histories = fc
    .record({
        dayCount: fc.integer({ min: 1, max: 70 }),
        missedDaysAgo: fc.array(fc.oneof(fc.nat(2), fc.nat(69)), { maxLength: 5 }),
        repeatedIndexes: fc.array(fc.nat(69)),
        startIndex: fc.nat(25),
        lengthDays: fc.constantFrom(30, 45),
    })
    .chain(addEvents);

test('streak and challenge match the model for any order of arrival, with repeats', () => {
    const property = fc.property(histories, (history) => {
        expect(runImplementation(history)).toEqual(runModel(history));
    });
    fc.assert(property, PROPERTY_OPTIONS);
});

test('the generated histories reach every outcome and a lost streak', () => {
    const models = fc.sample(histories, PROPERTY_OPTIONS).map(runModel);
    expect(new Set(models.map(({ state }) => state))).toEqual(
        new Set(['active', 'failed', 'completed']),
    );
    expect(models.some(({ current, best }) => current === 0 && best > 0)).toBe(true);
});
