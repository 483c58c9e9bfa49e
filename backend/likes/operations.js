/** Outbox operations on likes. */
import { joinIds } from '../../functions/domain/records.js';
import updateCachedItem from '../cache/updateCachedItem.js';
import createRecord from '../firebase/createRecord.js';
import deleteRecord from '../firebase/deleteRecord.js';
import applyLike from './applyLike.js';

async function sendLike(entry) {
    const { id: postId, userId } = entry;
    const { isLiked } = entry.payload;
    const path = `likes/${joinIds(postId, userId)}`;
    await (isLiked ? createRecord(path, { postId, userId }, entry) : deleteRecord(path, entry));
    updateCachedItem(postId, (post) => applyLike(post, isLiked));
}

export default {
    like: {
        send: sendLike,
        failureTitle: "Your like wasn't saved.",
        refusalMessage: 'The post is unavailable.',
    },
};
