/** A thin white bar over media, filled to `progress`, a shared value from 0 to 1. */
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { colors, radii } from '../../theme.js';

export default function PlaybackBar({ progress, style }) {
    const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
    return (
        <View style={[styles.track, style]}>
            <Animated.View style={[styles.fill, fillStyle]} />
        </View>
    );
}

const styles = StyleSheet.create({
    track: {
        height: 3,
        overflow: 'hidden',
        borderRadius: radii.pill,
        backgroundColor: colors.onPhotoTrack,
    },
    fill: { flex: 1, transformOrigin: 'left', backgroundColor: colors.onPhoto },
});
