/** The paged list of members who saw one of the member's own stories. */
import callAction from '../firebase/callAction.js';

export default function getStoryViewersQuery(storyId) {
    return {
        queryKey: ['storyViewers', storyId],
        fetchPage: (cursor) => callAction('stories', 'listStoryViewers', { storyId, cursor }),
        meta: { persist: false },
    };
}
