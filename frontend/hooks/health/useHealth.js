/** Queries the member's health settings and their daily values in `dateRange`, if one is given. */
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { listMonths } from '../../../backend/health/dateRanges.js';
import healthQueryClient from '../../../backend/health/healthQueryClient.js';
import loadHealth from '../../../backend/health/loadHealth.js';
import useSession from '../useSession.js';

export default function useHealth(dateRange) {
    const { userId } = useSession();
    const months = dateRange ? listMonths(dateRange) : [];
    return useQuery(
        {
            queryKey: [userId, months],
            queryFn: () => loadHealth(userId, months),
            placeholderData: keepPreviousData,
        },
        healthQueryClient,
    );
}
