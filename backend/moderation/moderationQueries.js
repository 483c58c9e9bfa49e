/** The moderator's queries. Reported content is never written to the phone's storage. */
import callAction from '../firebase/callAction.js';

const meta = { persist: false };

export const casesQuery = {
    queryKey: ['moderation', 'cases'],
    fetchPage: (cursor) => callAction('moderation', 'listCases', { cursor }),
    meta,
};

/** An empty `handle` lists the decisions about every member. */
export function getDecisionsQuery(handle) {
    return {
        queryKey: ['moderation', 'decisions', handle],
        fetchPage: (cursor) => callAction('moderation', 'listDecisions', { handle, cursor }),
        meta,
    };
}

/** @param kind 'case' or 'decision'. */
export function getReviewQuery(kind, id) {
    return {
        queryKey: ['moderation', 'review', kind, id],
        queryFn: () => callAction('moderation', 'getReview', { kind, id }),
        // A case reopens under the same id, and must not show its previous reports.
        gcTime: 0,
        meta,
    };
}
