/** Who may be dealt whom, and what a card shows. */
import { calculateAge, MIN_AGE } from './age.js';
import { getCellDistanceKm } from './grid.js';
import { DAY_MS, toLocalDate } from './time.js';

export const GENDERS = ['woman', 'man', 'nonBinary'];
export const INTENTS = ['partner', 'romance', 'both'];
export const PASS_DURATION_MS = 30 * DAY_MS;
export const GYM_CHANGE_DELAY_MS = 30 * DAY_MS;
export const GYM_ACCOUNT_MESSAGE = "Gym accounts can't use dating.";

export function getFirstName(name) {
    return name.trim().split(/\s+/)[0];
}

/** Uses the UTC date, on which a member who turned 18 east of UTC can still be 17. */
export function getDatingAge(birthDate, now) {
    return Math.max(MIN_AGE, calculateAge(birthDate, toLocalDate(now, 0)));
}

/** Returns every field that a card shows of its member, except the distance band. */
export function toCardContent({ name, birthDate, intent, bio, photos }, now) {
    return { name: getFirstName(name), age: getDatingAge(birthDate, now), intent, bio, photos };
}

function acceptsCandidate(dater, candidate, now) {
    const age = getDatingAge(candidate.birthDate, now);
    return (
        dater.interestedIn.includes(candidate.gender) &&
        age >= dater.minAge &&
        age <= dater.maxAge &&
        getCellDistanceKm(dater.cell, candidate.cell) < dater.maxKm
    );
}

function areIntentsCompatible(first, second) {
    return first === second || first === 'both' || second === 'both';
}

/** Applies the intent, gender, age and distance filters of both daters. */
export function areDatersCompatible(first, second, now) {
    return (
        areIntentsCompatible(first.intent, second.intent) &&
        acceptsCandidate(first, second, now) &&
        acceptsCandidate(second, first, now)
    );
}

/**
 * Returns whether `dater` hides their card from `other`. It applies one way: if the setting also
 * removed cards from its member's own deck, switching it would reveal who trains at their gym.
 */
export function isHiddenByGym(dater, other) {
    return dater.isHiddenFromGym && Boolean(dater.homeGymId) && dater.homeGymId === other.homeGymId;
}

/**
 * After a change of home gym, a viewer is dealt no card that hides from any gym. Otherwise they
 * could try one gym after another until a card disappears.
 */
export function isWithheldAfterGymChange(dater, { homeGymChangedAt = -Infinity }, now) {
    return dater.isHiddenFromGym && now - homeGymChangedAt < GYM_CHANGE_DELAY_MS;
}

/** Returns whether a swipe still keeps its card out of the deck. */
export function isSwipeActive(swipe, now) {
    if (!swipe) return false;
    return swipe.action === 'like' || now - swipe.createdAt < PASS_DURATION_MS;
}
