/** Outbox operations on stories. */
import { joinIds } from '../../functions/domain/records.js';
import updateCachedItem from '../cache/updateCachedItem.js';
import createRecord from '../firebase/createRecord.js';

async function sendStoryView({ id: postId, userId }) {
    try {
        await createRecord(`storyViews/${joinIds(postId, userId)}`, { postId, userId });
    } catch (error) {
        // A story that has expired or been deleted since needs no record of the view.
        if (error.code !== 'permission-denied') throw error;
    }
    updateCachedItem(postId, (story) => ({ ...story, isSeen: true }));
}

export default { storyView: { send: sendStoryView } };
