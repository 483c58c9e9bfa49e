/** The photos of a post: select, add, reorder and remove. */
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import ArrowLeft from 'iconsax-react-nativejs/dist/esm/ArrowLeft';
import ArrowRight from 'iconsax-react-nativejs/dist/esm/ArrowRight';
import More from 'iconsax-react-nativejs/dist/esm/More';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import addDraftItems from '../../../backend/drafts/addDraftItems.js';
import removeDraftItem from '../../../backend/drafts/removeDraftItem.js';
import updateDraft from '../../../backend/drafts/updateDraft.js';
import { MAX_PHOTOS_PER_POST } from '../../../functions/domain/postSchemas.js';
import runConfirmedAction from '../../helper/runConfirmedAction.js';
import showError from '../../helper/showError.js';
import useMediaImport from '../../hooks/useMediaImport.js';
import { colors, sizes, spacing } from '../../theme.js';
import IconButton from '../IconButton.js';
import MediaSourceSheet from '../media/MediaSourceSheet.js';
import MediaTile from '../media/MediaTile.js';
import OptionsSheet from '../OptionsSheet.js';
import Touchable from '../Touchable.js';
import OptionScroller from './OptionScroller.js';

function listPhotoOptions(draft, item) {
    const index = draft.items.indexOf(item);

    function movePhoto(offset) {
        const items = draft.items.filter((other) => other !== item);
        items.splice(index + offset, 0, item);
        updateDraft(draft.id, { items });
    }

    function confirmRemoval() {
        runConfirmedAction({
            title: 'Remove this photo?',
            message: 'Its crop, filter and text go with it.',
            confirmLabel: 'Remove',
            action: () => removeDraftItem(draft.id, item),
        });
    }

    return [
        index > 0 && { icon: ArrowLeft, label: 'Move earlier', onPress: () => movePhoto(-1) },
        index < draft.items.length - 1 && {
            icon: ArrowRight,
            label: 'Move later',
            onPress: () => movePhoto(1),
        },
        { icon: Trash, label: 'Remove photo', isDestructive: true, onPress: confirmRemoval },
    ];
}

export default function PhotoStrip({ draft, selectedItem, onSelect }) {
    const [openSheet, setOpenSheet] = useState(null);
    const { startImport, pendingOptions } = useMediaImport((assets) =>
        addDraftItems(draft, assets),
    );
    const maxCount = MAX_PHOTOS_PER_POST - draft.items.length;
    const closeSheet = () => setOpenSheet(null);

    return (
        <View style={styles.strip}>
            <OptionScroller label="Photos" gap={6}>
                {draft.items.map((item, index) => (
                    <Touchable
                        key={item.id}
                        role="radio"
                        label={`Photo ${index + 1}`}
                        isSelected={item === selectedItem}
                        onPress={() => onSelect(item.id)}
                    >
                        <MediaTile
                            item={item}
                            width={sizes.touchTarget}
                            aspectRatio={1}
                            isSelected={item === selectedItem}
                        />
                    </Touchable>
                ))}
            </OptionScroller>
            <View style={styles.buttons}>
                {pendingOptions && (
                    <ActivityIndicator
                        aria-label="Adding photos"
                        color={colors.action}
                        style={styles.spinner}
                    />
                )}
                {!pendingOptions && maxCount > 0 && (
                    <IconButton
                        icon={Add}
                        label="Add photos"
                        variant="tinted"
                        onPress={() => setOpenSheet('source')}
                    />
                )}
                {draft.items.length > 1 && (
                    <IconButton
                        icon={More}
                        iconSize={20}
                        label="Photo options"
                        variant="neutral"
                        onPress={() => setOpenSheet('options')}
                    />
                )}
            </View>
            <MediaSourceSheet
                isOpen={openSheet === 'source'}
                title="Add photos"
                onSelect={(source) => startImport({ source, maxCount }, { onError: showError })}
                onClose={closeSheet}
            />
            <OptionsSheet
                isOpen={openSheet === 'options'}
                title="Photo options"
                options={listPhotoOptions(draft, selectedItem)}
                onClose={closeSheet}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    strip: { flexDirection: 'row', justifyContent: 'center', paddingRight: spacing.sm },
    buttons: { flexDirection: 'row', gap: 6 },
    spinner: { width: sizes.touchTarget },
});
