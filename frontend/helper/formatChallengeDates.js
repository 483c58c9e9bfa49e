/** Formats the days that a challenge met, such as "9 Nov – 8 Dec 2026". */
import dayjs from 'dayjs';

const FULL_FORMAT = 'D MMM YYYY';

export default function formatChallengeDates({ startDate, daysMet }) {
    const start = dayjs(startDate);
    if (daysMet <= 1) return start.format(FULL_FORMAT);
    const end = start.add(daysMet - 1, 'day');
    const startFormat = start.isSame(end, 'year') ? 'D MMM' : FULL_FORMAT;
    return `${start.format(startFormat)} – ${end.format(FULL_FORMAT)}`;
}
