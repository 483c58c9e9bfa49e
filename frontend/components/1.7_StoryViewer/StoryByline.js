/** The row under a story's segments: its author, gym and age, then `children` as buttons. */
import { StyleSheet, View } from 'react-native';
import formatElapsedTime from '../../helper/formatElapsedTime.js';
import joinLabels from '../../helper/joinLabels.js';
import { spacing } from '../../theme.js';
import BylineLinks from '../post/BylineLinks.js';

export default function StoryByline({ story, children }) {
    const details = joinLabels(formatElapsedTime(story.publishedAt), story.gymName);
    return (
        <View style={styles.byline}>
            <BylineLinks post={story} details={details} avatarSize={36} />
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
});
