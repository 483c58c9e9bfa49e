/** Returns the member's open check-in, or null. It turns null at expiry, before the sweeper runs. */
import { getActiveCheckInQuery } from '../../backend/gyms/checkInQueries.js';
import { isCheckInOpen } from '../../functions/domain/checkIns.js';
import useLiveQuery from './useLiveQuery.js';
import useNow from './useNow.js';
import useSession from './useSession.js';

export default function useOpenCheckIn() {
    const { userId } = useSession();
    const { data: checkIn } = useLiveQuery(getActiveCheckInQuery(userId));
    return isCheckInOpen(checkIn, useNow()) ? checkIn : null;
}
