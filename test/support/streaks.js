/** Starts challenges as the app does, and stores streak histories too long to publish. */
import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { addActiveDate, addChallenge, EMPTY_STREAK } from '../../functions/domain/challenges.js';
import { FORMAT_VERSION } from '../../functions/domain/records.js';
import { addDays, toLocalDate } from '../../functions/domain/time.js';
import { adminDb } from './admin.js';
import { advanceClock, getServerTime } from './clock.js';
import { publishPost } from './posts.js';

/** Resolves with the challenge's id. */
export async function startChallenge(member, { lengthDays = 30, utcOffsetMin = 0 } = {}) {
    const result = await member.call('streaks', 'startChallenge', { lengthDays, utcOffsetMin });
    return result.challengeId;
}

/** Moves the server's clock forward or back to an ISO time. */
export async function setServerTime(isoTime) {
    await advanceClock(Date.parse(isoTime) - (await getServerTime()));
}

export async function publishPostAt(member, isoTime, overrides) {
    await setServerTime(isoTime);
    return publishPost(member, overrides);
}

/** Stores `dayCount` consecutive active UTC days, and a challenge that started on the first. */
export async function seedStreak(member, { firstDaysAgo, dayCount, lengthDays }) {
    const now = await getServerTime();
    const startDate = addDays(toLocalDate(now, 0), -firstDaysAgo);
    const fields = { id: randomUUID(), lengthDays, createdAt: now };
    const streak = range(dayCount)
        .map((index) => addDays(startDate, index))
        .reduce(addActiveDate, addChallenge(EMPTY_STREAK, fields, startDate));
    await adminDb.doc(`streaks/${member.id}`).set({ v: FORMAT_VERSION, ...streak });
}
