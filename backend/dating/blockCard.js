/** Blocks the member behind a card, and removes the card from the deck. */
import refreshCachedLists from '../cache/refreshCachedLists.js';
import updateCachedItem from '../cache/updateCachedItem.js';
import callAction from '../firebase/callAction.js';

export default async function blockCard(token) {
    await callAction('dating', 'blockCard', { token });
    updateCachedItem(token, () => null);
    refreshCachedLists();
}
