/** The blurred like button with its count. `like` is the result of usePostLike. */
import { BlurView } from 'expo-blur';
import Heart from 'iconsax-react-nativejs/dist/esm/Heart';
import { StyleSheet } from 'react-native';
import formatCount from '../../helper/formatCount.js';
import { colors, radii, sizes, spacing } from '../../theme.js';
import AppText from '../AppText.js';
import Touchable from '../Touchable.js';

export default function LikePill({ like: { isLiked, likeCount, changeLike } }) {
    return (
        <Touchable
            label={`Like, ${likeCount}`}
            isSelected={isLiked}
            onPress={() => changeLike(!isLiked)}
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
