/** The paged query of the members who asked to follow this account. */
import callAction from '../firebase/callAction.js';

export default {
    queryKey: ['connections', 'requests'],
    fetchPage: (cursor) => callAction('follows', 'listFollowRequests', { cursor }),
};
