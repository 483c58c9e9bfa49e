/** The paged query of one member's posts of one type. */
import callAction from '../firebase/callAction.js';

export default function getMemberPostsQuery(userId, type) {
    return {
        queryKey: ['posts', 'member', userId, type],
        fetchPage: (cursor) => callAction('posts', 'listMemberPosts', { userId, type, cursor }),
    };
}
