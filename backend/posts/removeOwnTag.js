/** Removes the member's tag from a post. */
import updateCachedItem from '../cache/updateCachedItem.js';
import callAction from '../firebase/callAction.js';
import sessionStore from '../session/sessionStore.js';

export default async function removeOwnTag(postId) {
    const { userId } = sessionStore.getState();
    await callAction('posts', 'removeOwnTag', { postId });
    updateCachedItem(postId, (post) => ({
        ...post,
        taggedUserIds: post.taggedUserIds.filter((id) => id !== userId),
    }));
}
