/** Dims the top and bottom of a reel, which its card in a feed leaves out. */
import { StyleSheet, View } from 'react-native';
import { CARD_ASPECT_RATIO, FULL_SCREEN_ASPECT_RATIO } from '../../../functions/domain/crop.js';
import { colors, spacing } from '../../theme.js';
import MediaPill from '../media/MediaPill.js';

const BAND_HEIGHT = `${50 * (1 - FULL_SCREEN_ASPECT_RATIO / CARD_ASPECT_RATIO)}%`;

export default function FeedAreaGuide() {
    return (
        <>
            <View style={[styles.band, styles.top]}>
                <MediaPill label="Full screen only" />
            </View>
            <View style={[styles.band, styles.bottom]} />
        </>
    );
}

const styles = StyleSheet.create({
    band: {
        position: 'absolute',
        left: 0,
        right: 0,
        height: BAND_HEIGHT,
        justifyContent: 'center',
        paddingHorizontal: spacing.sm,
        backgroundColor: colors.scrim,
        pointerEvents: 'none',
    },
    top: { top: 0 },
    bottom: { bottom: 0 },
});
