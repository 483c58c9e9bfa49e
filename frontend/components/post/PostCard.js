/** One post in the deck. The next card covers its bottom edge. `isActive` lets its media play. */
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { CARD_ASPECT_RATIO } from '../../../functions/domain/crop.js';
import useContentWidth from '../../hooks/useContentWidth.js';
import useDoubleTapLike from '../../hooks/useDoubleTapLike.js';
import { colors, motion, radii, sizes } from '../../theme.js';
import LikeAnimation from './LikeAnimation.js';
import PostActions from './PostActions.js';
import PostByline from './PostByline.js';
import PostMedia from './PostMedia.js';

function PostCard({ post, isActive, isDimmed, isLast, onFocus }) {
    const height = useContentWidth() / CARD_ASPECT_RATIO;
    const { handlePress, likeAnimationRef } = useDoubleTapLike(post, () => onFocus(post));

    return (
        <View style={{ height: height - sizes.postOverlap }}>
            <View
                role="article"
                aria-label={`Post by ${post.author.handle}`}
                style={[styles.card, isLast && styles.lastCard, { height }]}
            >
                <PostMedia key={post.id} post={post} isActive={isActive} onPress={handlePress} />
                <PostByline post={post} />
                <PostActions post={post} onOpenComments={() => onFocus(post)} />
                <LikeAnimation ref={likeAnimationRef} />
                {isDimmed && (
                    <Animated.View
                        entering={FadeIn.duration(motion.fadeMs)}
                        style={styles.dimmer}
                    />
                )}
            </View>
        </View>
    );
}

export default memo(PostCard);

const styles = StyleSheet.create({
    card: {
        flexShrink: 0,
        justifyContent: 'space-between',
        overflow: 'hidden',
        borderTopLeftRadius: radii.post,
        borderTopRightRadius: radii.post,
        backgroundColor: colors.darkSurface,
    },
    lastCard: { borderBottomLeftRadius: radii.post, borderBottomRightRadius: radii.post },
    dimmer: { position: 'absolute', inset: 0, zIndex: 1, backgroundColor: colors.onPhotoMuted },
});
