/** Plays a transformation's highlight reel. */
import { StyleSheet, View } from 'react-native';
import { CARD_ASPECT_RATIO } from '../../../functions/domain/crop.js';
import { colors, radii, spacing } from '../../theme.js';
import MediaView from '../media/MediaView.js';
import MuteButton from '../media/MuteButton.js';

export default function HighlightReel({ post }) {
    return (
        <View style={styles.frame}>
            <MediaView
                isActive
                item={post.media.at(-1)}
                label={`Highlight reel by ${post.author.handle}`}
                isSilent={Boolean(post.musicTrackId)}
            />
            <MuteButton />
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {
        aspectRatio: CARD_ASPECT_RATIO,
        alignItems: 'flex-end',
        justifyContent: 'flex-end',
        overflow: 'hidden',
        padding: spacing.xs,
        borderRadius: radii.card,
        backgroundColor: colors.darkSurface,
    },
});
