/** Hides a tagged post from the signed-in gym's page, or shows it again. */
import queryClient from '../cache/queryClient.js';
import updateCachedItem from '../cache/updateCachedItem.js';
import callAction from '../firebase/callAction.js';

export default async function setPostHidden(postId, isHidden) {
    await callAction('gyms', 'setPostHidden', { postId, isHidden });
    updateCachedItem(postId, (post) => ({ ...post, isHiddenByGym: isHidden }));
    queryClient.invalidateQueries({ queryKey: ['posts', 'gym'] });
}
