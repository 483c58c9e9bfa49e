/** Adds a local date to a member's streak inside a transaction, before its other writes. */
import { addActiveDate } from '../domain/challenges.js';
import loadStreak from './loadStreak.js';
import loadTimeZone from './loadTimeZone.js';
import { getEveningAfter } from './reminderTimes.js';
import saveStreak from './saveStreak.js';

export default async function creditActiveDate(transaction, userId, date) {
    const streak = await loadStreak(transaction, userId);
    if (streak.activeDates.includes(date)) return;

    const credited = addActiveDate(streak, date);
    const remindAt = getEveningAfter(credited.lastActiveDate, await loadTimeZone(userId));
    saveStreak(transaction, { ...credited, remindAt });
}
