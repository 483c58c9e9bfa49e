/** Streaks, challenges and the evening reminder. Publishing a post credits the day. */
import abandonChallenge from './abandonChallenge.js';
import rescheduleReminder from './rescheduleReminder.js';
import sendStreakReminders from './sendStreakReminders.js';
import startChallenge from './startChallenge.js';

export default {
    actions: { startChallenge, abandonChallenge },
    triggers: { users: rescheduleReminder },
    sweeps: [sendStreakReminders],
};
