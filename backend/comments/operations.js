/** Outbox operations on comments. */
import queryClient from '../cache/queryClient.js';
import updateCachedItem from '../cache/updateCachedItem.js';
import createRecord from '../firebase/createRecord.js';
import getCommentsQuery from './getCommentsQuery.js';

async function sendComment({ id, userId, payload: { postId, text } }) {
    await createRecord(`comments/${id}`, { postId, userId, text });
    await queryClient.invalidateQueries(getCommentsQuery(postId));
    updateCachedItem(postId, (post) => ({ ...post, commentCount: post.commentCount + 1 }));
}

export default {
    comment: {
        send: sendComment,
        failureTitle: "Your comment wasn't sent.",
        refusalMessage: 'The post is unavailable.',
    },
};
