/** The queries of collaborations between gyms and creators. */
import callAction from '../firebase/callAction.js';

export function getCollaboratorsQuery(gymId) {
    return {
        queryKey: ['collaborations', 'gym', gymId],
        fetchPage: (cursor) => callAction('gyms', 'listCollaborators', { gymId, cursor }),
    };
}

/** @param status 'pending' or 'accepted'. */
export function getOwnCollaborationsQuery(status) {
    return {
        queryKey: ['collaborations', 'own', status],
        fetchPage: (cursor) => callAction('gyms', 'listOwnCollaborations', { status, cursor }),
    };
}

export function getCollaborationQuery(userId) {
    return {
        queryKey: ['collaborations', 'with', userId],
        queryFn: () => callAction('gyms', 'getCollaboration', { userId }),
    };
}
