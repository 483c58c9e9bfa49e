/** Converts between instants and the local dates and evenings of an IANA time zone. */
import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import { addDays } from '../domain/time.js';

dayjs.extend(timezone);

const REMINDER_TIME = '19:00';

export function getDateInZone(timestamp, timeZone) {
    return dayjs(timestamp).tz(timeZone).format('YYYY-MM-DD');
}

/** Returns the reminder time, in ms, on the day after `date`. */
export function getEveningAfter(date, timeZone) {
    return dayjs.tz(`${addDays(date, 1)} ${REMINDER_TIME}`, timeZone).valueOf();
}
