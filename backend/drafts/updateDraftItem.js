/** Merges the result of `getChanges(item)` into one item of a draft. */
import updateDraft from './updateDraft.js';

export default function updateDraftItem(draftId, itemId, getChanges) {
    updateDraft(draftId, ({ items }) => ({
        items: items.map((item) => (item.id === itemId ? { ...item, ...getChanges(item) } : item)),
    }));
}
