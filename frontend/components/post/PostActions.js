/** The bottom of a card: caption, like, comments, share and save. */
import Messages1 from 'iconsax-react-nativejs/dist/esm/Messages1';
import { StyleSheet, View } from 'react-native';
import formatCount from '../../helper/formatCount.js';
import { colors, sizes, spacing } from '../../theme.js';
import AppText from '../AppText.js';
import Touchable from '../Touchable.js';
import LikePill from './LikePill.js';
import PhotoGradient from './PhotoGradient.js';
import PostExtras from './PostExtras.js';
import SaveButton from './SaveButton.js';
import ShareButton from './ShareButton.js';

export default function PostActions({ post, onOpenComments }) {
    return (
        <PhotoGradient edge="bottom" style={styles.container}>
            <PostExtras post={post} />
            {Boolean(post.caption) && (
                <AppText variant="onPhoto" numberOfLines={2} onPress={onOpenComments}>
                    {post.caption}
                </AppText>
            )}
            <View style={styles.actions}>
                <LikePill post={post} />
                <Touchable
                    label={`Comments, ${post.commentCount}`}
                    style={styles.comments}
                    onPress={onOpenComments}
                >
                    <Messages1 size={22} variant="Bold" color={colors.onPhoto} />
                    <AppText variant="onPhotoStrong">{formatCount(post.commentCount)}</AppText>
                </Touchable>
                <ShareButton post={post} />
                <View style={styles.save}>
                    <SaveButton post={post} />
                </View>
            </View>
        </PhotoGradient>
    );
}

const styles = StyleSheet.create({
    container: {
        gap: spacing.sm,
        paddingTop: 80,
        paddingBottom: sizes.postOverlap + spacing.md,
        paddingHorizontal: spacing.gutter,
    },
    actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    comments: { flexDirection: 'row', gap: 6, paddingHorizontal: spacing.md },
    save: { marginLeft: 'auto' },
});
