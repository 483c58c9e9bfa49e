/** Outbox operations on stories. */
import { joinIds } from '../../functions/domain/records.js';
import updateCachedItem from '../cache/updateCachedItem.js';
import setRecord from '../firebase/setRecord.js';

async function sendStoryView({ id: postId, userId }) {
    try {
        await setRecord(`storyViews/${joinIds(postId, userId)}`, { postId, userId });
    } catch (error) {
        // The view is already recorded, or the story has expired or been deleted.
        if (error.code !== 'permission-denied') throw error;
    }
    updateCachedItem(postId, (story) => ({ ...story, isSeen: true }));
}

export default { storyView: { send: sendStoryView } };
