/** The paged query of a member's own challenges, newest first. */
import fetchPage from '../firebase/fetchPage.js';

const PAGE_SIZE = 12;

export default function getChallengesQuery(userId) {
    const filters = [['userId', '==', userId]];
    return {
        queryKey: ['challenges', userId],
        fetchPage: (cursor) =>
            fetchPage('challenges', {
                filters,
                orderField: 'createdAt',
                cursor,
                pageSize: PAGE_SIZE,
            }),
    };
}
