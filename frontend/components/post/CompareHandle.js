/** The knob that drags CompareSlider's `split`. It shows the time between the two photos. */
import ArrowLeft2 from 'iconsax-react-nativejs/dist/esm/ArrowLeft2';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import useLayoutSize from '../../hooks/useLayoutSize.js';
import { colors, radii, shadows, spacing } from '../../theme.js';
import AppText from '../AppText.js';

const DRAG_THRESHOLD = 4;

export default function CompareHandle({ split, trackWidth, label }) {
    const [size, handleLayout] = useLayoutSize();
    const handleWidth = size?.width ?? 0;

    const drag = Gesture.Pan()
        .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
        .onChange(({ changeX }) => split.set(clamp(split.get() + changeX / trackWidth, 0, 1)));
    const positionStyle = useAnimatedStyle(() => {
        const left = split.get() * trackWidth - handleWidth / 2;
        return { transform: [{ translateX: clamp(left, 0, trackWidth - handleWidth) }] };
    });

    return (
        <GestureDetector gesture={drag} touchAction="pan-y">
            <Animated.View
                accessible
                role="img"
                aria-label={`${label} between the photos`}
                style={[styles.target, positionStyle]}
                onLayout={handleLayout}
            >
                <View style={styles.knob}>
                    <ArrowLeft2 size={14} color={colors.text} />
                    <AppText variant="labelStrong">{label}</AppText>
                    <ArrowRight2 size={14} color={colors.text} />
                </View>
            </Animated.View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    target: {
        position: 'absolute',
        top: '33%',
        left: 0,
        zIndex: 1,
        paddingVertical: spacing.xl,
        paddingHorizontal: spacing.sm,
        cursor: 'pointer',
    },
    knob: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        padding: spacing.sm,
        borderRadius: radii.pill,
        backgroundColor: colors.background,
        boxShadow: shadows.floating,
    },
});
