/** The queries of check-ins: the member's own, training now, and a gym's totals. */
import { MINUTE_MS, SECOND_MS } from '../../functions/domain/time.js';
import callAction from '../firebase/callAction.js';
import fetchPage from '../firebase/fetchPage.js';
import watchRecord from '../firebase/watchRecord.js';

const HISTORY_PAGE_SIZE = 20;

export function getActiveCheckInQuery(userId) {
    return {
        queryKey: ['activeCheckIn'],
        subscribe: (onData, onError) => watchRecord(`activeCheckIns/${userId}`, onData, onError),
    };
}

export function getCheckInHistoryQuery(userId, pageSize = HISTORY_PAGE_SIZE) {
    const filters = [['userId', '==', userId]];
    return {
        queryKey: ['checkIns', 'history', pageSize],
        fetchPage: (cursor) =>
            fetchPage('checkIns', { filters, orderField: 'at', cursor, pageSize }),
    };
}

/** A poll refetches every loaded page, so the whole list is polled less often than its preview. */
export function getTrainingNowQuery(gymId) {
    return {
        queryKey: ['checkIns', 'trainingNow', gymId],
        fetchPage: (cursor) => callAction('gyms', 'listTrainingNow', { gymId, cursor }),
        refetchInterval: MINUTE_MS,
    };
}

/** The first page of training now, for the Gym Page. */
export function getTrainingNowPreviewQuery(gymId) {
    return {
        ...getTrainingNowQuery(gymId),
        queryKey: ['checkIns', 'trainingNowPreview', gymId],
        refetchInterval: 10 * SECOND_MS,
    };
}

export function getCheckInTotalsQuery(weeksAgo) {
    return {
        queryKey: ['checkIns', 'totals', weeksAgo],
        queryFn: () => callAction('gyms', 'getCheckInTotals', { weeksAgo }),
    };
}
