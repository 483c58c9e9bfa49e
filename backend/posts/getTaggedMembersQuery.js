/** The members tagged in a post. */
import callAction from '../firebase/callAction.js';

export default function getTaggedMembersQuery({ id: postId, taggedUserIds }) {
    return {
        queryKey: ['taggedMembers', postId, taggedUserIds],
        fetchPage: () => callAction('posts', 'listTaggedMembers', { postId }),
    };
}
