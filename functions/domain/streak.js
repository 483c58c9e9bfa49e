/** Derives a streak from the set of local dates on which a member published. */
import { addDays, countDaysBetween, HOUR_MS, toLocalDate } from './time.js';

export const MAX_UPLOAD_DELAY_MS = 48 * HOUR_MS;

/** A post counts for the day Publish was tapped, unless that time is stale or in the future. */
export function getCreditedDate({ tappedAt, utcOffsetMin }, receivedAt) {
    const delayMs = receivedAt - tappedAt;
    const isTapTimeValid = delayMs >= 0 && delayMs <= MAX_UPLOAD_DELAY_MS;
    return toLocalDate(isTapTimeValid ? tappedAt : receivedAt, utcOffsetMin);
}

/** `current` is the length of the run that ends on `lastActiveDate`. */
export function calculateStreak(dates) {
    const activeDates = [...new Set(dates)].sort();
    let current = 0;
    let best = 0;
    let lastActiveDate = null;
    for (const date of activeDates) {
        current = countDaysBetween(lastActiveDate ?? date, date) === 1 ? current + 1 : 1;
        best = Math.max(best, current);
        lastActiveDate = date;
    }
    return { activeDates, current, best, lastActiveDate };
}

/** Today is never a miss; a whole missed day shows as 0. */
export function getCurrentStreak(streak, today) {
    return streak && streak.lastActiveDate >= addDays(today, -1) ? streak.current : 0;
}
