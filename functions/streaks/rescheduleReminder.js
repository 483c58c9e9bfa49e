/** Trigger: moves a member's reminder to the evening of their new time zone. */
import checkStreak from './checkStreak.js';

export default async function rescheduleReminder({ id, before, after }, context) {
    if (before && after && before.timeZone !== after.timeZone) await checkStreak(id, context);
}
