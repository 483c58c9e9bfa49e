/** The paged query of a post's comments. */
import callAction from '../firebase/callAction.js';

export default function getCommentsQuery(postId) {
    return {
        queryKey: ['comments', postId],
        fetchPage: (cursor) => callAction('comments', 'listComments', { postId, cursor }),
    };
}
