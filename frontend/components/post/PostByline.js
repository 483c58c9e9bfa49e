/** The top of a card: author, gym, category and time, and the options button. */
import { StyleSheet, View } from 'react-native';
import { CATEGORY_LABELS } from '../../../functions/domain/categories.js';
import formatElapsedTime from '../../helper/formatElapsedTime.js';
import joinLabels from '../../helper/joinLabels.js';
import useOpenMember from '../../hooks/useOpenMember.js';
import { spacing } from '../../theme.js';
import AppText from '../AppText.js';
import Avatar from '../Avatar.js';
import Touchable from '../Touchable.js';
import PhotoGradient from './PhotoGradient.js';
import PostOptionsButton from './PostOptionsButton.js';

export default function PostByline({ post }) {
    const openMember = useOpenMember();
    const { author, gymName, category, publishedAt } = post;

    return (
        <PhotoGradient edge="top" style={styles.byline}>
            <Touchable isWide role="link" style={styles.author} onPress={() => openMember(author)}>
                <Avatar member={author} size={42} />
                <View style={styles.labels}>
                    <AppText variant="onPhotoStrong" numberOfLines={1}>
                        {author.handle}
                    </AppText>
                    <AppText variant="onPhotoSmall" numberOfLines={1}>
                        {joinLabels(
                            gymName,
                            CATEGORY_LABELS[category],
                            formatElapsedTime(publishedAt),
                        )}
                    </AppText>
                </View>
            </Touchable>
            <PostOptionsButton post={post} />
        </PhotoGradient>
    );
}

const styles = StyleSheet.create({
    byline: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingTop: 14,
        paddingBottom: 48,
        paddingLeft: 20,
        paddingRight: spacing.md,
    },
    author: { flexShrink: 1, flexDirection: 'row', gap: spacing.md },
    labels: { flexShrink: 1 },
});
