/** A small rounded preview of a media item, or an empty tile without one. */
import { StyleSheet, View } from 'react-native';
import { CARD_ASPECT_RATIO } from '../../../functions/domain/crop.js';
import { colors, radii } from '../../theme.js';
import MediaView from './MediaView.js';

const MAX_THUMBNAIL_WIDTH = 100;

export default function MediaTile({
    item,
    width,
    aspectRatio = CARD_ASPECT_RATIO,
    isSelected = false,
}) {
    return (
        <View aria-hidden style={[styles.tile, { width, height: width / aspectRatio }]}>
            {item && <MediaView item={item} isThumbnail={width <= MAX_THUMBNAIL_WIDTH} />}
            {isSelected && <View style={styles.selection} />}
        </View>
    );
}

const styles = StyleSheet.create({
    tile: {
        overflow: 'hidden',
        borderRadius: radii.tile,
        backgroundColor: colors.skeleton,
        pointerEvents: 'none',
    },
    selection: {
        position: 'absolute',
        inset: 0,
        borderWidth: 2.5,
        borderColor: colors.action,
        borderRadius: radii.tile,
        boxShadow: `inset 0 0 0 2px ${colors.background}`,
    },
});
