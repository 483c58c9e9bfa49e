/** Reverses a decision. Resolves with whether the content or account was restored. */
import refreshCachedLists from '../cache/refreshCachedLists.js';
import updateCachedItem from '../cache/updateCachedItem.js';
import callAction from '../firebase/callAction.js';

export default async function undoDecision(decisionId) {
    const { isRestored } = await callAction('moderation', 'undoDecision', { decisionId });
    updateCachedItem(decisionId, (decision) => ({ ...decision, isUndone: true }));
    refreshCachedLists();
    return isRestored;
}
