/** The bottom of a story: its tags, music and mute switch, and a caption that opens in full. */
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme.js';
import AppText from '../AppText.js';
import PhotoGradient from '../post/PhotoGradient.js';
import PostExtras from '../post/PostExtras.js';
import Touchable from '../Touchable.js';

export default function StoryCaption({ story, onExpand, onSheetOpenChange }) {
    const extras = <PostExtras post={story} onSheetOpenChange={onSheetOpenChange} />;
    if (!story.caption) return <View style={styles.container}>{extras}</View>;
    return (
        <PhotoGradient edge="bottom" style={styles.container}>
            {extras}
            <Touchable isWide accessibilityHint="Shows the whole caption" onPress={onExpand}>
                <AppText variant="onPhoto" numberOfLines={3}>
                    {story.caption}
                </AppText>
            </Touchable>
        </PhotoGradient>
    );
}

const styles = StyleSheet.create({
    container: {
        paddingTop: 60,
        paddingBottom: spacing.md,
        paddingHorizontal: spacing.gutter,
        pointerEvents: 'box-none',
    },
});
