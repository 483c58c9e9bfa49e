/** Create's main button, which opens the gallery. It takes the screen's spare height. */
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../theme.js';
import AppText from '../AppText.js';
import Touchable from '../Touchable.js';
import GalleryArtwork from './GalleryArtwork.js';
import { IMPORTING_LABEL } from './SourceTile.js';

export default function GalleryTile({ description, isLoading, ...touchableProps }) {
    return (
        <Touchable
            isWide
            label="Gallery"
            accessibilityHint={description}
            aria-busy={isLoading}
            style={styles.tile}
            {...touchableProps}
        >
            <GalleryArtwork isLoading={isLoading} />
            <AppText variant="title">Gallery</AppText>
            <AppText variant="secondary">{isLoading ? IMPORTING_LABEL : description}</AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    tile: {
        flexGrow: 1,
        alignItems: 'center',
        gap: 2,
        overflow: 'hidden',
        padding: spacing.xl,
        borderRadius: radii.post,
        backgroundColor: colors.tint,
    },
});
