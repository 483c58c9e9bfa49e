/** Formats the days that a challenge met, such as "9 Nov – 8 Dec 2026". */
import dayjs from 'dayjs';

export default function formatChallengeDates({ startDate, daysMet }) {
    const start = dayjs(startDate);
    if (daysMet <= 1) return start.format('D MMM YYYY');
    return `${start.format('D MMM')} – ${start.add(daysMet - 1, 'day').format('D MMM YYYY')}`;
}
