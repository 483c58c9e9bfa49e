/** A saved post in its folder's grid, with the button that moves or unsaves it. */
import ArchiveTick from 'iconsax-react-nativejs/dist/esm/ArchiveTick';
import GallerySlash from 'iconsax-react-nativejs/dist/esm/GallerySlash';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme.js';
import AppText from '../AppText.js';
import MediaPill from '../media/MediaPill.js';
import PostGridTile, { TILE_MARGIN } from '../post/PostGridTile.js';
import Touchable from '../Touchable.js';

export default function SavedTile({ post, onOpen, onMove }) {
    return (
        <View style={styles.tile}>
            {post.isUnavailable ? (
                <View style={styles.unavailable}>
                    <GallerySlash size={22} color={colors.secondaryText} />
                    <AppText variant="tiny" style={styles.label}>
                        Post unavailable
                    </AppText>
                </View>
            ) : (
                <PostGridTile post={post} onPress={onOpen} />
            )}
            <Touchable label="Move or unsave" style={styles.move} onPress={onMove}>
                <MediaPill icon={ArchiveTick} />
            </Touchable>
        </View>
    );
}

const styles = StyleSheet.create({
    tile: { aspectRatio: 1 },
    unavailable: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs,
        margin: TILE_MARGIN,
        paddingBottom: spacing.xl,
        borderRadius: radii.tile,
        backgroundColor: colors.surface,
    },
    label: { textAlign: 'center' },
    move: { position: 'absolute', right: 0, bottom: 0 },
});
