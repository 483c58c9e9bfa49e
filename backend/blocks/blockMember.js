/** Blocks a member, and removes them and their content from every cached list. */
import queryClient from '../cache/queryClient.js';
import refreshCachedLists from '../cache/refreshCachedLists.js';
import { updateCachedItems } from '../cache/updateCachedItem.js';
import callAction from '../firebase/callAction.js';
import getProfileQuery from '../profiles/getProfileQuery.js';

export default async function blockMember(userId) {
    await callAction('blocks', 'blockMember', { userId });

    const isTheirs = (item) => [item.id, item.author?.id, item.actor?.id].includes(userId);
    updateCachedItems(isTheirs, () => null);
    queryClient.setQueryData(getProfileQuery(userId).queryKey, null);
    refreshCachedLists();
}
