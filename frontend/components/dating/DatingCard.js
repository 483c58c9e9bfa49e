/** A dating card: paged photos under a first name, age, intent, distance band and bio. */
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import getPhotoUris from '../../helper/getPhotoUris.js';
import { colors, radii, spacing } from '../../theme.js';
import FilteredPhoto from '../media/FilteredPhoto.js';
import PageDashes from '../media/PageDashes.js';
import PhotoGradient from '../post/PhotoGradient.js';
import CardDetails from './CardDetails.js';
import PhotoTapZones from './PhotoTapZones.js';

/**
 * @param optionsButton Drawn in the top right corner.
 * @param shouldIgnorePress Returns true for a press that ended a drag, which a browser still fires.
 */
export default function DatingCard({ card, optionsButton, shouldIgnorePress, style }) {
    const [selectedIndex, setSelectedIndex] = useState(0);
    const [isBioExpanded, setIsBioExpanded] = useState(false);
    const photoCount = card.photos.length;
    const photoIndex = Math.min(selectedIndex, photoCount - 1);
    const { uri, thumbnailUri } = getPhotoUris(card.photos[photoIndex]);

    function stepPhoto(step) {
        if (!shouldIgnorePress?.()) setSelectedIndex((photoIndex + step + photoCount) % photoCount);
    }

    function toggleBio() {
        if (!shouldIgnorePress?.()) setIsBioExpanded(!isBioExpanded);
    }

    return (
        <View style={[styles.card, style]}>
            <View
                accessible
                role="img"
                aria-label={`${card.name}, photo ${photoIndex + 1} of ${photoCount}`}
                style={StyleSheet.absoluteFill}
            >
                <FilteredPhoto uri={uri} placeholderUri={thumbnailUri} />
            </View>
            {photoCount > 1 && (
                <>
                    <PhotoTapZones onStep={stepPhoto} />
                    <PhotoGradient edge="top" style={styles.shade} />
                    <PageDashes count={photoCount} index={photoIndex} style={styles.dashes} />
                </>
            )}
            <CardDetails card={card} isBioExpanded={isBioExpanded} onToggleBio={toggleBio} />
            <View style={styles.options}>{optionsButton}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    card: {
        justifyContent: 'flex-end',
        overflow: 'hidden',
        borderRadius: radii.post,
        backgroundColor: colors.skeleton,
    },
    shade: { position: 'absolute', top: 0, right: 0, left: 0, height: 110, opacity: 0.65 },
    dashes: { position: 'absolute', top: spacing.lg, right: spacing.xl, left: spacing.xl },
    options: { position: 'absolute', top: spacing.xxl, right: spacing.lg },
});
