/** A list of one post, or of none when it is unavailable. */
import callAction from '../firebase/callAction.js';

export default function getPostQuery(postId) {
    return {
        queryKey: ['posts', 'single', postId],
        fetchPage: () => callAction('posts', 'getPosts', { postIds: [postId] }),
    };
}
