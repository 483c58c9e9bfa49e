/** A pulsing grey block that stands for loading content. `style` gives its size and shape. */
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withRepeat,
    withTiming,
} from 'react-native-reanimated';
import { colors, motion, radii } from '../theme.js';

const MIN_OPACITY = 0.5;
const REPEAT_FOREVER = -1;

export default function Skeleton({ style }) {
    const opacity = useSharedValue(1);
    useEffect(() => {
        opacity.set(
            withRepeat(withTiming(MIN_OPACITY, { duration: motion.pulseMs }), REPEAT_FOREVER, true),
        );
    }, [opacity]);
    const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
    return <Animated.View aria-hidden style={[styles.block, style, pulseStyle]} />;
}

const styles = StyleSheet.create({
    block: { borderRadius: radii.tile, backgroundColor: colors.skeleton },
});
