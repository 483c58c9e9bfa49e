/** The Text tool: adds a text, and edits, colors, positions or deletes the selected one. */
import AddSquare from 'iconsax-react-nativejs/dist/esm/AddSquare';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import Maximize3 from 'iconsax-react-nativejs/dist/esm/Maximize3';
import TextBlock from 'iconsax-react-nativejs/dist/esm/TextBlock';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_TEXTS_PER_ITEM } from '../../../functions/domain/recipeSchemas.js';
import showToast from '../../helper/showToast.js';
import { colors, radii, spacing } from '../../theme.js';
import Button from '../Button.js';
import ColorSwatches from './ColorSwatches.js';
import NudgeButtons from './NudgeButtons.js';
import TextSheet from './TextSheet.js';
import ToolButton from './ToolButton.js';

export default function TextPanel({ editor }) {
    const [sheetMode, setSheetMode] = useState(null);
    const [isPositioning, setIsPositioning] = useState(false);
    const { texts } = editor.item.recipe;
    const overlay = texts[editor.textIndex];
    const changeOverlay = (changes) => editor.updateText(() => changes);
    const closeSheet = () => setSheetMode(null);

    function startAdding() {
        if (texts.length < MAX_TEXTS_PER_ITEM) setSheetMode('add');
        else showToast(`You can add up to ${MAX_TEXTS_PER_ITEM} texts.`);
    }

    return (
        <>
            {overlay ? (
                <>
                    <View style={styles.actions}>
                        <ToolButton
                            icon={AddSquare}
                            label="Add"
                            accessibilityLabel="Add text"
                            onPress={startAdding}
                        />
                        <ToolButton
                            icon={Edit2}
                            label="Edit"
                            accessibilityLabel="Edit text"
                            onPress={() => setSheetMode('edit')}
                        />
                        <ToolButton
                            icon={TextBlock}
                            label="Fill"
                            isSelected={overlay.hasBackground}
                            onPress={() => changeOverlay({ hasBackground: !overlay.hasBackground })}
                        />
                        <ToolButton
                            icon={Maximize3}
                            label="Position"
                            isSelected={isPositioning}
                            onPress={() => setIsPositioning(!isPositioning)}
                        />
                        <ToolButton
                            icon={Trash}
                            label="Delete"
                            accessibilityLabel="Delete text"
                            onPress={editor.deleteText}
                        />
                    </View>
                    {isPositioning ? (
                        <NudgeButtons
                            shrinkLabel="Smaller"
                            growLabel="Larger"
                            onMove={editor.moveText}
                            onScale={editor.scaleText}
                        />
                    ) : (
                        <ColorSwatches
                            value={overlay.colorId}
                            onChange={(colorId) => changeOverlay({ colorId })}
                        />
                    )}
                </>
            ) : (
                <Button
                    icon={AddSquare}
                    label="Add text"
                    variant="tinted"
                    style={styles.addButton}
                    onPress={startAdding}
                />
            )}
            {sheetMode === 'add' && (
                <TextSheet title="Add text" onSave={editor.addText} onClose={closeSheet} />
            )}
            {sheetMode === 'edit' && (
                <TextSheet
                    title="Edit text"
                    initialText={overlay.text}
                    onSave={(text) => changeOverlay({ text })}
                    onClose={closeSheet}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    actions: {
        flexDirection: 'row',
        marginHorizontal: spacing.sm,
        borderRadius: radii.bubble,
        backgroundColor: colors.surface,
    },
    addButton: { alignSelf: 'center' },
});
