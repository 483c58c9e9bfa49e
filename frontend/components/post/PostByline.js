/** The top of a card: author, gym, category and time, and the options button. */
import { StyleSheet } from 'react-native';
import { CATEGORY_LABELS } from '../../../functions/domain/categories.js';
import formatElapsedTime from '../../helper/formatElapsedTime.js';
import joinLabels from '../../helper/joinLabels.js';
import { spacing } from '../../theme.js';
import BylineLinks from './BylineLinks.js';
import PhotoGradient from './PhotoGradient.js';
import PostOptionsButton from './PostOptionsButton.js';

export default function PostByline({ post }) {
    const { gymName, category, publishedAt } = post;
    const details = joinLabels(gymName, CATEGORY_LABELS[category], formatElapsedTime(publishedAt));

    return (
        <PhotoGradient edge="top" style={styles.byline}>
            <BylineLinks post={post} details={details} avatarSize={42} />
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
});
