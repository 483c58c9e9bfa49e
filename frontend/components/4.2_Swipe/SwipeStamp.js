/** The LIKE or PASS stamp, which is opaque once the card is dragged far enough to count. */
import { StyleSheet } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { SWIPE_DISTANCE } from '../../helper/dating/getSwipeAction.js';
import { colors, radii, spacing } from '../../theme.js';
import AppText from '../AppText.js';

const STAMPS = {
    like: { text: 'LIKE', direction: 1 },
    pass: { text: 'PASS', direction: -1 },
};

export default function SwipeStamp({ action, offsetX }) {
    const { text, direction } = STAMPS[action];
    const opacityStyle = useAnimatedStyle(() => ({
        opacity: clamp((direction * offsetX.get()) / SWIPE_DISTANCE, 0, 1),
    }));

    return (
        <Animated.View aria-hidden style={[styles.stamp, styles[action], opacityStyle]}>
            <AppText variant="headline" color={colors.onPhoto} style={styles.text}>
                {text}
            </AppText>
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    stamp: {
        position: 'absolute',
        top: 96,
        paddingVertical: spacing.xs,
        paddingHorizontal: spacing.lg,
        borderWidth: 3,
        borderColor: colors.onPhoto,
        borderRadius: radii.bubble,
        pointerEvents: 'none',
    },
    like: { left: spacing.xl, backgroundColor: colors.action, transform: [{ rotate: '-14deg' }] },
    pass: { right: spacing.xl, backgroundColor: colors.dark, transform: [{ rotate: '14deg' }] },
    text: { letterSpacing: 2 },
});
