/** The two photos and the optional highlight reel of a transformation. */
import ArrowSwapHorizontal from 'iconsax-react-nativejs/dist/esm/ArrowSwapHorizontal';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import VideoPlay from 'iconsax-react-nativejs/dist/esm/VideoPlay';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import addDraftItems from '../../../backend/drafts/addDraftItems.js';
import removeDraftItem from '../../../backend/drafts/removeDraftItem.js';
import updateDraft from '../../../backend/drafts/updateDraft.js';
import { MAX_VIDEO_SEC } from '../../../functions/domain/videoLimits.js';
import { getTrimDuration } from '../../../functions/domain/videoTrim.js';
import runConfirmedAction from '../../helper/runConfirmedAction.js';
import useMediaImport from '../../hooks/useMediaImport.js';
import { spacing } from '../../theme.js';
import { IMPORTING_LABEL } from '../1.4_Create/SourceTile.js';
import FormError from '../FormError.js';
import LinkRow from '../LinkRow.js';
import MediaSourceSheet from '../media/MediaSourceSheet.js';
import MediaTile from '../media/MediaTile.js';
import PhotoSlot from './PhotoSlot.js';

const SLOT_TITLES = { before: 'Before photo', after: 'After photo', highlight: 'Highlight reel' };

function describeHighlight(highlight, isLoading) {
    if (isLoading) return IMPORTING_LABEL;
    if (!highlight) return `Optional, up to ${MAX_VIDEO_SEC} seconds`;
    return `${Math.round(getTrimDuration(highlight.trim))} s selected`;
}

export default function TransformationMedia({ draft }) {
    const [openSlot, setOpenSlot] = useState(null);
    const { startImport, pendingOptions, errorMessage } = useMediaImport((assets, { slot }) =>
        addDraftItems(draft, assets, slot),
    );
    const itemsBySlot = Object.fromEntries(draft.items.map((item) => [item.slot, item]));
    const { before, after, highlight } = itemsBySlot;

    function importIntoSlot(source) {
        startImport({
            source,
            kinds: [openSlot === 'highlight' ? 'video' : 'image'],
            slot: openSlot,
        });
    }

    function swapPhotos() {
        const items = [
            after && { ...after, slot: 'before' },
            before && { ...before, slot: 'after' },
            highlight,
        ];
        updateDraft(draft.id, { items: items.filter(Boolean) });
    }

    function confirmHighlightRemoval() {
        runConfirmedAction({
            title: 'Remove the highlight reel?',
            message: 'Your photos and dates stay.',
            confirmLabel: 'Remove',
            action: () => removeDraftItem(draft.id, highlight),
        });
    }

    const filledSlotOption =
        openSlot === 'highlight'
            ? {
                  icon: Trash,
                  label: 'Remove highlight reel',
                  isDestructive: true,
                  onPress: confirmHighlightRemoval,
              }
            : { icon: ArrowSwapHorizontal, label: 'Swap before and after', onPress: swapPhotos };

    return (
        <View style={styles.media}>
            <FormError message={errorMessage} />
            <View style={styles.photos}>
                {['before', 'after'].map((slot) => (
                    <PhotoSlot
                        key={slot}
                        slot={slot}
                        item={itemsBySlot[slot]}
                        isLoading={pendingOptions?.slot === slot}
                        disabled={Boolean(pendingOptions)}
                        onPress={() => setOpenSlot(slot)}
                    />
                ))}
            </View>
            <LinkRow
                icon={VideoPlay}
                label={SLOT_TITLES.highlight}
                description={describeHighlight(highlight, pendingOptions?.slot === 'highlight')}
                right={highlight && <MediaTile item={highlight} width={36} aspectRatio={1} />}
                disabled={Boolean(pendingOptions)}
                onPress={() => setOpenSlot('highlight')}
            />
            <MediaSourceSheet
                isOpen={Boolean(openSlot)}
                title={SLOT_TITLES[openSlot]}
                extraOptions={itemsBySlot[openSlot] ? [filledSlotOption] : []}
                onSelect={importIntoSlot}
                onClose={() => setOpenSlot(null)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    media: { gap: spacing.md },
    photos: { flexDirection: 'row', gap: spacing.md },
});
