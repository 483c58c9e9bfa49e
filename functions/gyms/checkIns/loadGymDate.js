/** Returns the calendar date at `now` in the time zone of the gym's account. */
import loadTimeZone from '../../streaks/loadTimeZone.js';
import { getDateInZone } from '../../streaks/reminderTimes.js';

export default async function loadGymDate(gymId, now) {
    return getDateInZone(now, await loadTimeZone(gymId));
}
