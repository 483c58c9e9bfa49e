/** Formats how long ago `timestamp` was: "now", "5m", "2h", "3d", then the date. */
import dayjs from 'dayjs';
import { DAY_MS, DAYS_PER_WEEK, HOUR_MS, MINUTE_MS } from '../../functions/domain/time.js';

export default function formatElapsedTime(timestamp, now = Date.now()) {
    const elapsedMs = now - timestamp;
    if (elapsedMs < MINUTE_MS) return 'now';
    if (elapsedMs < HOUR_MS) return `${Math.floor(elapsedMs / MINUTE_MS)}m`;
    if (elapsedMs < DAY_MS) return `${Math.floor(elapsedMs / HOUR_MS)}h`;
    if (elapsedMs < DAYS_PER_WEEK * DAY_MS) return `${Math.floor(elapsedMs / DAY_MS)}d`;
    return dayjs(timestamp).format(dayjs(timestamp).isSame(now, 'year') ? 'D MMM' : 'D MMM YYYY');
}
