/** The paged query behind Matches. */
import callAction from '../firebase/callAction.js';

export default {
    queryKey: ['matches'],
    fetchPage: (cursor) => callAction('dating', 'listMatches', { cursor }),
};
