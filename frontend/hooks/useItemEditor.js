/** The Editor's selected item and text, and the edits that its gestures and buttons apply. */
import { useState } from 'react';
import { resetCrop } from '../../backend/drafts/draftTypes.js';
import updateDraftItem from '../../backend/drafts/updateDraftItem.js';
import { panCrop, zoomCrop } from '../../functions/domain/crop.js';
import { createOverlay, moveOverlay, scaleOverlay } from '../components/1.5_Editor/overlayEdits.js';

export default function useItemEditor(draft, itemId) {
    const item = draft.items.find(({ id }) => id === itemId) ?? draft.items[0];
    const { texts } = item.recipe;
    const [requestedTextIndex, selectText] = useState(0);
    const textIndex = Math.min(requestedTextIndex, texts.length - 1);

    const updateItem = (getChanges) => updateDraftItem(draft.id, item.id, getChanges);
    const updateRecipe = (getChanges) =>
        updateItem(({ recipe }) => ({ recipe: { ...recipe, ...getChanges(recipe) } }));
    const updateText = (getChanges) =>
        updateRecipe((recipe) => ({
            texts: recipe.texts.map((overlay, index) =>
                index === textIndex ? { ...overlay, ...getChanges(overlay) } : overlay,
            ),
        }));

    return {
        item,
        updateItem,
        setFilter: (filterId) => updateRecipe(() => ({ filterId })),

        moveCrop: (deltaX, deltaY) =>
            updateItem(({ crop }) => ({ crop: panCrop(crop, deltaX, deltaY) })),
        scaleCrop: (factor, focus) =>
            updateItem(({ crop }) => ({ crop: zoomCrop(crop, factor, focus) })),
        resetCrop: () => updateItem((current) => resetCrop(current, draft.type)),

        textIndex,
        selectText,
        updateText,
        moveText: (deltaX, deltaY) => updateText((overlay) => moveOverlay(overlay, deltaX, deltaY)),
        scaleText: (factor) => updateText((overlay) => scaleOverlay(overlay, factor)),
        deleteText: () =>
            updateRecipe(() => ({ texts: texts.filter((_, index) => index !== textIndex) })),
        addText(text) {
            updateRecipe(() => ({ texts: [...texts, createOverlay(text, texts.length)] }));
            selectText(texts.length);
        },
    };
}
