/** Outbox operations on comments. */
import refetchAfterWrite from '../cache/refetchAfterWrite.js';
import updateCachedItem from '../cache/updateCachedItem.js';
import createRecord from '../firebase/createRecord.js';
import getCommentsQuery from './getCommentsQuery.js';

async function sendComment(entry) {
    const { id, userId } = entry;
    const { postId, text } = entry.payload;
    await createRecord(`comments/${id}`, { postId, userId, text }, entry);
    await refetchAfterWrite(getCommentsQuery(postId));
    updateCachedItem(postId, (post) => ({ ...post, commentCount: post.commentCount + 1 }));
}

export default {
    comment: {
        send: sendComment,
        failureTitle: "Your comment wasn't sent.",
        refusalMessage: 'The post is unavailable.',
    },
};
