/** The paged query of blocked members. An item's id is an opaque row id. */
import callAction from '../firebase/callAction.js';

export default {
    queryKey: ['blockedMembers'],
    fetchPage: (cursor) => callAction('blocks', 'listBlockedMembers', { cursor }),
};
