/** The heart that appears over a card on a double tap. Call `ref.play()` to show it. */
import Heart from 'iconsax-react-nativejs/dist/esm/Heart';
import { useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withDelay,
    withSequence,
    withTiming,
} from 'react-native-reanimated';
import { colors, motion } from '../../theme.js';

const FADE = { duration: motion.fadeMs };

export default function LikeAnimation({ ref }) {
    const progress = useSharedValue(0);
    const animatedStyle = useAnimatedStyle(() => ({
        opacity: progress.get(),
        transform: [{ scale: progress.get() }],
    }));
    useImperativeHandle(ref, () => ({
        play() {
            progress.set(
                withSequence(withTiming(1, FADE), withDelay(motion.moveMs, withTiming(0, FADE))),
            );
        },
    }));

    return (
        <Animated.View aria-hidden style={[styles.overlay, animatedStyle]}>
            <Heart size={110} variant="Bold" color={colors.onPhoto} />
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    overlay: {
        position: 'absolute',
        inset: 0,
        alignItems: 'center',
        justifyContent: 'center',
        pointerEvents: 'none',
    },
});
