/** All live stories of one member. It is not kept, so it is never staler than the tray. */
import callAction from '../firebase/callAction.js';

export default function getAuthorStoriesQuery(authorId) {
    return {
        queryKey: ['posts', 'stories', 'author', authorId],
        fetchPage: () => callAction('stories', 'listAuthorStories', { authorId }),
        gcTime: 0,
        meta: { persist: false },
    };
}
