/** A post's cover with its recipe and a badge for its type. It fills its parent, a grid tile. */
import ArrangeHorizontalSquare from 'iconsax-react-nativejs/dist/esm/ArrangeHorizontalSquare';
import Copy from 'iconsax-react-nativejs/dist/esm/Copy';
import VideoPlay from 'iconsax-react-nativejs/dist/esm/VideoPlay';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme.js';
import MediaPill from './MediaPill.js';
import MediaView from './MediaView.js';

const BADGE_ICONS = { reel: VideoPlay, transformation: ArrangeHorizontalSquare };

export default function PostThumbnail({ post, style }) {
    const cover = post.media[post.type === 'transformation' ? 1 : 0];
    const badgeIcon = BADGE_ICONS[post.type] ?? (post.media.length > 1 ? Copy : null);
    return (
        <View aria-hidden style={[styles.thumbnail, style]}>
            <MediaView item={cover} isThumbnail />
            {badgeIcon && <MediaPill icon={badgeIcon} style={styles.badge} />}
        </View>
    );
}

const styles = StyleSheet.create({
    thumbnail: {
        position: 'absolute',
        inset: 0,
        overflow: 'hidden',
        backgroundColor: colors.skeleton,
        pointerEvents: 'none',
    },
    badge: { position: 'absolute', top: 6, right: 6, backgroundColor: colors.scrim },
});
