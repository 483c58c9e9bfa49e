/** Blocks a member, and removes them and their content from every cached list. */
import queryClient from '../cache/queryClient.js';
import refreshCachedLists from '../cache/refreshCachedLists.js';
import updateCachedItem from '../cache/updateCachedItem.js';
import callAction from '../firebase/callAction.js';
import getProfileQuery from '../profiles/getProfileQuery.js';

function listCachedItems() {
    const pages = queryClient.getQueriesData({}).flatMap(([, data]) => data?.pages ?? []);
    return pages.flatMap((page) => page.items);
}

export default async function blockMember(userId) {
    await callAction('blocks', 'blockMember', { userId });

    listCachedItems()
        .filter((item) => [item.id, item.author?.id, item.actor?.id].includes(userId))
        .forEach((item) => updateCachedItem(item.id, () => null));
    queryClient.setQueryData(getProfileQuery(userId).queryKey, null);
    refreshCachedLists();
}
