/** The queries of check-ins: the member's own, training now, and a gym's totals. */
import { where } from 'firebase/firestore';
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
    const filters = [where('userId', '==', userId)];
    return {
        queryKey: ['checkIns', 'history', pageSize],
        fetchPage: (cursor) =>
            fetchPage('checkIns', { filters, orderField: 'at', cursor, pageSize }),
    };
}

export function getTrainingNowQuery(gymId) {
    return {
        queryKey: ['checkIns', 'trainingNow', gymId],
        fetchPage: () => callAction('gyms', 'listTrainingNow', { gymId }),
    };
}

export function getCheckInTotalsQuery(weeksAgo) {
    return {
        queryKey: ['checkIns', 'totals', weeksAgo],
        queryFn: () => callAction('gyms', 'getCheckInTotals', { weeksAgo }),
    };
}
