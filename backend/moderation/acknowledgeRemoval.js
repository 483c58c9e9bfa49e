/** Records that the member has read the notice of a moderator's removal. */
import refreshCachedLists from '../cache/refreshCachedLists.js';
import callAction from '../firebase/callAction.js';

export default async function acknowledgeRemoval() {
    refreshCachedLists();
    await callAction('moderation', 'acknowledgeRemoval');
}
