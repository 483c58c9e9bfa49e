/** Reads a member's time zone. The phone writes it, so a missing or unknown name becomes UTC. */
import loadRecord from '../runtime/loadRecord.js';

const DEFAULT_TIME_ZONE = 'UTC';

export default async function loadTimeZone(userId) {
    const timeZone = (await loadRecord('users', userId))?.timeZone ?? DEFAULT_TIME_ZONE;
    try {
        return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
    } catch {
        return DEFAULT_TIME_ZONE;
    }
}
