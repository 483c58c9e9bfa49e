/** A gym's training now list, polled while its screen is focused. Spot requests come first. */
import { useIsFocused } from '@react-navigation/native';
import { orderBy } from 'es-toolkit/array';
import { getTrainingNowQuery } from '../../backend/gyms/checkInQueries.js';
import { isCheckInOpen, isSpotRequested } from '../../functions/domain/checkIns.js';
import { SECOND_MS } from '../../functions/domain/time.js';
import useNow from './useNow.js';
import usePagedList from './usePagedList.js';

const POLL_INTERVAL_MS = 10 * SECOND_MS;

export default function useTrainingNow(gymId) {
    const now = useNow();
    const isFocused = useIsFocused();
    const list = usePagedList({
        ...getTrainingNowQuery(gymId),
        enabled: isFocused,
        refetchInterval: POLL_INTERVAL_MS,
    });
    // Cached rows can be older than their check-in or spot request.
    const members = list.items
        .filter((member) => isCheckInOpen(member, now))
        .map((member) => ({ ...member, needsSpot: isSpotRequested(member, now) }));
    return { ...list, items: orderBy(members, ['needsSpot'], ['desc']) };
}
