/** The member's live streak query. `streak` is undefined until it has loaded. */
import getStreakQuery from '../../backend/streaks/getStreakQuery.js';
import { EMPTY_STREAK } from '../../functions/domain/challenges.js';
import useLiveQuery from './useLiveQuery.js';
import useSession from './useSession.js';

export default function useStreak() {
    const { userId } = useSession();
    const { data, ...query } = useLiveQuery(getStreakQuery(userId));
    return { ...query, streak: data === null ? EMPTY_STREAK : data };
}
