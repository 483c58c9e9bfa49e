/**
 * Consistency challenges, derived from a streak's `activeDates`. A streak's `recentChallenges`
 * are its latest challenge, last, and earlier ones that a late upload can still change.
 */
import { calculateStreak, MAX_UPLOAD_DELAY_MS } from './streak.js';
import { addDays, countDaysBetween, DAY_MS } from './time.js';
import UserError from './UserError.js';

export const CHALLENGE_LENGTHS = [30, 45, 75, 180, 365];
export const EMPTY_STREAK = { ...calculateStreak([]), recentChallenges: [] };

const FINAL_STATES = ['completed', 'abandoned'];
/** Local dates in two time zones differ by up to two days. */
const MAX_REPAIR_DAYS = MAX_UPLOAD_DELAY_MS / DAY_MS + 2;

/** Returns the first date that `challenge` has not met: the missed day, if it failed. */
export function getFirstUnmetDate({ startDate, daysMet }) {
    return addDays(startDate, daysMet);
}

function countDaysMet({ startDate, lengthDays, replacedOn }, activeDates) {
    const eligibleDates = activeDates
        .filter((date) => date >= startDate && (!replacedOn || date < replacedOn))
        .slice(0, lengthDays);
    const gapIndex = eligibleDates.findIndex(
        (date, index) => countDaysBetween(startDate, date) !== index,
    );
    return gapIndex === -1 ? eligibleDates.length : gapIndex;
}

function getState(challenge, today) {
    if (challenge.daysMet === challenge.lengthDays) return 'completed';
    // A late upload must not reactivate a replaced challenge: only one can be active.
    return challenge.replacedOn || getFirstUnmetDate(challenge) < today ? 'failed' : 'active';
}

/** Returns `challenge` with its `daysMet` and `state` as of `today`. `activeDates` is sorted. */
export function evaluateChallenge(challenge, activeDates, today) {
    if (FINAL_STATES.includes(challenge.state)) return challenge;
    const counted = { ...challenge, daysMet: countDaysMet(challenge, activeDates) };
    return { ...counted, state: getState(counted, today) };
}

export function evaluateChallenges(streak, today) {
    const recentChallenges = streak.recentChallenges.map((challenge) =>
        evaluateChallenge(challenge, streak.activeDates, today),
    );
    return { ...streak, recentChallenges };
}

export function getLatestChallenge(streak, today) {
    return evaluateChallenges(streak, today).recentChallenges.at(-1) ?? null;
}

export function addActiveDate(streak, date) {
    const credited = { ...streak, ...calculateStreak([...streak.activeDates, date]) };
    return evaluateChallenges(credited, credited.lastActiveDate);
}

/** @param fields `{ id, lengthDays, createdAt }` */
export function addChallenge(streak, fields, today) {
    if (getLatestChallenge(streak, today)?.state === 'active') {
        throw new UserError('You already have an active challenge.');
    }
    const replaced = streak.recentChallenges.map((challenge) => ({
        ...challenge,
        replacedOn: challenge.replacedOn ?? today,
    }));
    const started = { ...fields, startDate: today, replacedOn: null };
    return evaluateChallenges({ ...streak, recentChallenges: [...replaced, started] }, today);
}

export function markChallengeAbandoned(streak, challengeId, today) {
    const latest = getLatestChallenge(streak, today);
    if (latest?.id !== challengeId || !['active', 'abandoned'].includes(latest.state)) {
        throw new UserError('This challenge has already ended.');
    }
    const earlier = streak.recentChallenges.slice(0, -1);
    return { ...streak, recentChallenges: [...earlier, { ...latest, state: 'abandoned' }] };
}

/** Drops the replaced challenges that no late upload can change any more. */
export function pruneChallenges(challenges) {
    const latest = challenges.at(-1);
    const isRepairable = (challenge) =>
        challenge.state === 'failed' &&
        addDays(getFirstUnmetDate(challenge), MAX_REPAIR_DAYS) >= latest.startDate;
    return challenges.filter((challenge) => challenge === latest || isRepairable(challenge));
}
