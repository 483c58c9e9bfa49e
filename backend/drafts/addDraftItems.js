/** Adds picked assets to a draft. In a transformation, the asset replaces the item in `slot`. */
import { partition, sortBy } from 'es-toolkit/array';
import { removeItemFiles } from './draftStorage.js';
import draftStore from './draftStore.js';
import { resetCrop, TRANSFORMATION_SLOTS } from './draftTypes.js';
import importAssets from './importAssets.js';
import updateDraft from './updateDraft.js';

const getSlotIndex = (item) => TRANSFORMATION_SLOTS.indexOf(item.slot);

export default async function addDraftItems({ id, userId, type }, assets, slot) {
    const importedItems = await importAssets(userId, assets);
    // Importing takes seconds, during which the draft can change or be deleted.
    const draft = draftStore.getState().drafts[id];
    if (!draft) return removeItemFiles(importedItems);

    const addedItems = importedItems.map((item) => ({ ...resetCrop(item, type), slot }));
    const [replacedItems, keptItems] = partition(draft.items, (item) => slot && item.slot === slot);
    updateDraft(id, { items: sortBy([...keptItems, ...addedItems], [getSlotIndex]) });
    return removeItemFiles(replacedItems);
}
