/** Lifts the block with the given row id. */
import refreshCachedLists from '../cache/refreshCachedLists.js';
import updateCachedItem from '../cache/updateCachedItem.js';
import callAction from '../firebase/callAction.js';

export default async function unblockMember(rowId) {
    await callAction('blocks', 'unblockMember', { rowId });
    updateCachedItem(rowId, () => null);
    refreshCachedLists();
}
