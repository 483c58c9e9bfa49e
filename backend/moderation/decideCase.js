/** Dismisses a case, removes its target or bans its member. */
import refreshCachedLists from '../cache/refreshCachedLists.js';
import updateCachedItem from '../cache/updateCachedItem.js';
import callAction from '../firebase/callAction.js';

export default async function decideCase({ id, reportCount }, { action, reason }) {
    await callAction('moderation', 'decideCase', { caseId: id, reportCount, action, reason });
    updateCachedItem(id, () => null);
    refreshCachedLists();
}
