/** Names a calendar date relative to `today`: "Today", "Yesterday" or the date itself. */
import dayjs from 'dayjs';
import { addDays } from '../../../functions/domain/time.js';

export default function formatDay(date, today) {
    if (date === today) {
        return 'Today';
    }
    if (date === addDays(today, -1)) {
        return 'Yesterday';
    }
    return dayjs(date).format(dayjs(date).isSame(today, 'year') ? 'ddd D MMM' : 'D MMM YYYY');
}
