/** Sweep: checks the streaks whose `remindAt` has passed, longest overdue first. */
import { db } from '../runtime/firebase.js';
import sweepQuery from '../runtime/sweepQuery.js';
import checkStreak from './checkStreak.js';

/** Every streak of a time zone is due at the same minute. */
const CONCURRENCY = 100;

export default function sendStreakReminders(context) {
    const due = db.collection('streaks').where('remindAt', '<=', new Date(context.now));
    return sweepQuery(due.select('remindAt'), ({ id }) => checkStreak(id, context), {
        concurrency: CONCURRENCY,
    });
}
