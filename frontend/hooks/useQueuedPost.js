/** Returns the newest post in the outbox that would count for `date` if it arrived now. */
import { getCreditedDate } from '../../functions/domain/streak.js';
import useNow from './useNow.js';
import useOutboxEntries from './useOutboxEntries.js';

export default function useQueuedPost(date) {
    const now = useNow();
    return useOutboxEntries(
        ({ type, payload, queuedAt }) =>
            type === 'post' && getCreditedDate(payload, Math.max(now, queuedAt)) === date,
    ).at(-1);
}
