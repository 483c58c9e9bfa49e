/** The paged query behind Home. */
import callAction from '../firebase/callAction.js';

export default {
    queryKey: ['posts', 'home'],
    fetchPage: (cursor) => callAction('feed', 'listHomePosts', { cursor }),
    meta: { isPinned: true },
};
