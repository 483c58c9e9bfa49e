/** The row under a story's segments: its author, gym and age, then `children` as buttons. */
import { StyleSheet, View } from 'react-native';
import formatElapsedTime from '../../helper/formatElapsedTime.js';
import joinLabels from '../../helper/joinLabels.js';
import useOpenMember from '../../hooks/useOpenMember.js';
import { spacing } from '../../theme.js';
import AppText from '../AppText.js';
import Avatar from '../Avatar.js';
import Touchable from '../Touchable.js';

export default function StoryByline({ story: { author, gymName, publishedAt }, children }) {
    const openMember = useOpenMember();
    return (
        <View style={styles.byline}>
            <Touchable isWide role="link" style={styles.author} onPress={() => openMember(author)}>
                <Avatar member={author} size={36} />
                <View style={styles.labels}>
                    <AppText variant="onPhotoStrong" numberOfLines={1}>
                        {author.handle}
                    </AppText>
                    <AppText variant="onPhotoSmall" numberOfLines={1}>
                        {joinLabels(formatElapsedTime(publishedAt), gymName)}
                    </AppText>
                </View>
            </Touchable>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    byline: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: spacing.gutter,
        paddingRight: spacing.xs,
    },
    author: { flexShrink: 1, flexDirection: 'row', gap: spacing.md, marginRight: 'auto' },
    labels: { flexShrink: 1 },
});
