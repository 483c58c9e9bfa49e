/** Removes one item, and its files, from a draft. */
import { removeItemFiles } from './draftStorage.js';
import updateDraft from './updateDraft.js';

export default async function removeDraftItem(draftId, item) {
    updateDraft(draftId, ({ items }) => ({ items: items.filter(({ id }) => id !== item.id) }));
    await removeItemFiles([item]);
}
