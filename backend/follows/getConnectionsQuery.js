/** The paged query of a member's 'followers' or 'following'. */
import callAction from '../firebase/callAction.js';

export default function getConnectionsQuery(userId, kind) {
    return {
        queryKey: ['connections', userId, kind],
        fetchPage: (cursor) => callAction('follows', 'listConnections', { userId, kind, cursor }),
    };
}
