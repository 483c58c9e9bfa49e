/** The blurred like button with its count. A like renders only this part of the card. */
import { BlurView } from 'expo-blur';
import Heart from 'iconsax-react-nativejs/dist/esm/Heart';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import applyLike from '../../../backend/likes/applyLike.js';
import getIsLiked from '../../../backend/likes/getIsLiked.js';
import outboxStore from '../../../backend/outbox/outboxStore.js';
import changeLike from '../../helper/changeLike.js';
import formatCount from '../../helper/formatCount.js';
import { colors, radii, sizes, spacing } from '../../theme.js';
import AppText from '../AppText.js';
import Touchable from '../Touchable.js';

export default function LikePill({ post }) {
    const isLiked = useStore(outboxStore, ({ entries }) => getIsLiked(post, entries));
    // The server's count trails a new like by a moment.
    const likeCount = Math.max(applyLike(post, isLiked).likeCount, isLiked ? 1 : 0);
    return (
        <Touchable
            label={`Like, ${likeCount}`}
            isSelected={isLiked}
            onPress={() => changeLike(post, !isLiked)}
        >
            <BlurView intensity={20} tint="light" style={styles.pill}>
                <Heart size={22} variant="Bold" color={isLiked ? colors.liked : colors.onPhoto} />
                <AppText variant="onPhotoStrong">{formatCount(likeCount)}</AppText>
            </BlurView>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        minHeight: sizes.touchTarget,
        paddingHorizontal: spacing.lg,
        borderRadius: radii.pill,
        overflow: 'hidden',
    },
});
