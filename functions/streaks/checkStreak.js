/** Sends a member's evening reminder if it is due, stores a miss, and schedules the next check. */
import { evaluateChallenges } from '../domain/challenges.js';
import { getCurrentStreak } from '../domain/streak.js';
import sendPush from '../notifications/sendPush.js';
import { db } from '../runtime/firebase.js';
import loadStreak from './loadStreak.js';
import loadTimeZone from './loadTimeZone.js';
import { getDateInZone, getEveningAfter } from './reminderTimes.js';
import saveStreak from './saveStreak.js';

function planReminder(streak, { now, today, timeZone }) {
    if (getCurrentStreak(streak, today) === 0) return { remindAt: null };
    const dueAt = getEveningAfter(streak.lastActiveDate, timeZone);
    if (now < dueAt) return { remindAt: dueAt };
    return { remindAt: getEveningAfter(today, timeZone), remindedOn: today };
}

function buildReminder({ current }) {
    return {
        kind: 'streakReminder',
        title: `Your ${current}-day streak ends at midnight`,
        body: 'Post today, or share a rest day in one tap.',
        path: '/progress/streak',
    };
}

export default async function checkStreak(userId, context) {
    const { now } = context;
    const timeZone = await loadTimeZone(userId);
    const today = getDateInZone(now, timeZone);

    // `remindedOn` is committed before the push, so overlapping checks send one reminder.
    const reminder = await db.runTransaction(async (transaction) => {
        const streak = await loadStreak(transaction, userId);
        if (!streak.lastActiveDate) return null;
        const checked = {
            ...evaluateChallenges(streak, today),
            ...planReminder(streak, { now, today, timeZone }),
        };
        saveStreak(transaction, checked);
        return checked.remindedOn === streak.remindedOn ? null : buildReminder(streak);
    });
    if (reminder) await sendPush(userId, reminder, context);
}
