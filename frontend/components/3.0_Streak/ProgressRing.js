/** A ring that fills clockwise from the top to `progress`, 0 to 1, around its children. */
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
    Easing,
    useAnimatedProps,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

const STROKE_RATIO = 0.085;
const FILL_ANIMATION = { duration: 900, easing: Easing.out(Easing.cubic) };

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export default function ProgressRing({
    size,
    progress,
    color,
    trackColor,
    children,
    ...viewProps
}) {
    const strokeWidth = size * STROKE_RATIO;
    const radius = (size - strokeWidth) / 2;
    const circumference = 2 * Math.PI * radius;
    const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };

    const animatedProgress = useSharedValue(0);
    useEffect(() => {
        animatedProgress.set(withTiming(progress, FILL_ANIMATION));
    }, [animatedProgress, progress]);
    const arcProps = useAnimatedProps(() => ({
        strokeDashoffset: circumference * (1 - animatedProgress.get()),
    }));

    return (
        <View style={[styles.ring, { width: size, height: size }]} {...viewProps}>
            <View style={styles.drawing}>
                <Svg width={size} height={size}>
                    <Circle {...circle} stroke={trackColor} />
                    <AnimatedCircle
                        {...circle}
                        stroke={color}
                        strokeOpacity={progress > 0 ? 1 : 0}
                        strokeLinecap="round"
                        strokeDasharray={[circumference, circumference]}
                        animatedProps={arcProps}
                    />
                </Svg>
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
    // An SVG circle starts at three o'clock.
    drawing: { position: 'absolute', inset: 0, transform: [{ rotate: '-90deg' }] },
});
