/** The paged query behind the story tray. */
import callAction from '../firebase/callAction.js';

export default {
    queryKey: ['posts', 'stories', 'tray'],
    fetchPage: (cursor) => callAction('stories', 'listTrayStories', { cursor }),
    meta: { isPinned: true },
};
