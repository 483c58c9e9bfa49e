/** The paged query behind the Activity sheet. */
import callAction from '../firebase/callAction.js';

export default {
    queryKey: ['activity'],
    fetchPage: (cursor) => callAction('activity', 'listActivity', { cursor }),
};
