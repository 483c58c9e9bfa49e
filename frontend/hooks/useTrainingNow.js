/** Runs a training now query while its screen is focused. */
import { useIsFocused } from '@react-navigation/native';
import { isCheckInOpen, isSpotRequested } from '../../functions/domain/checkIns.js';
import useNow from './useNow.js';
import usePagedList from './usePagedList.js';

export default function useTrainingNow(query) {
    const now = useNow();
    const list = usePagedList({ ...query, enabled: useIsFocused() });
    // Cached rows can be older than their check-in or spot request.
    const items = list.items
        .filter((member) => isCheckInOpen(member, now))
        .map((member) => ({ ...member, needsSpot: isSpotRequested(member, now) }));
    return { ...list, items };
}
