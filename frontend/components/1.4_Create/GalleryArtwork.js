/** A fan of three picture cards. The front one shows a spinner while `isLoading`. */
import Gallery from 'iconsax-react-nativejs/dist/esm/Gallery';
import VideoCircle from 'iconsax-react-nativejs/dist/esm/VideoCircle';
import Weight from 'iconsax-react-nativejs/dist/esm/Weight';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { CARD_ASPECT_RATIO } from '../../../functions/domain/crop.js';
import { colors, radii, shadows, spacing } from '../../theme.js';

const WINDOW_HEIGHT_FRACTION = 0.19;

export default function GalleryArtwork({ isLoading }) {
    const height = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
    const cardStyle = [styles.card, { height, width: height * CARD_ASPECT_RATIO }];
    const iconProps = { variant: 'Bold', size: height / 4, color: colors.onAction };
    return (
        <View aria-hidden style={styles.artwork}>
            <View style={[cardStyle, styles.left]}>
                <Weight {...iconProps} />
            </View>
            <View style={[cardStyle, styles.right]}>
                <VideoCircle {...iconProps} />
            </View>
            <View style={[cardStyle, styles.front]}>
                {isLoading ? (
                    <ActivityIndicator size="large" color={colors.onAction} />
                ) : (
                    <Gallery {...iconProps} size={height / 3} />
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    artwork: { marginBottom: spacing.xl },
    card: {
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 4,
        borderColor: colors.background,
        borderRadius: radii.card,
    },
    left: {
        position: 'absolute',
        top: '8%',
        left: '-74%',
        backgroundColor: colors.sky,
        transform: [{ rotate: '-12deg' }, { scale: 0.86 }],
    },
    right: {
        position: 'absolute',
        top: '8%',
        left: '74%',
        backgroundColor: colors.dark,
        transform: [{ rotate: '12deg' }, { scale: 0.86 }],
    },
    front: { backgroundColor: colors.action, boxShadow: shadows.floating },
});
