/** Follows a swipe: down closes the viewer, and sideways calls `onStepAuthor(-1 or 1)`. */
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
    interpolate,
    useAnimatedStyle,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motion } from '../../theme.js';

const ACTIVATION_DISTANCE = 16;
const COMMIT_DISTANCE = 90;
const FLING_PROJECTION_SEC = 0.1;
const SHRINK_DISTANCE = 600;
const SHRUNK_SCALE = 0.75;
const SETTLE = { duration: motion.fadeMs };

export default function StorySwipeArea({ onSwipingChange, onStepAuthor, onClose, children }) {
    const offsetX = useSharedValue(0);
    const offsetY = useSharedValue(0);

    const pan = Gesture.Pan()
        .minDistance(ACTIVATION_DISTANCE)
        .onStart(() => scheduleOnRN(onSwipingChange, true))
        .onUpdate(({ translationX, translationY }) => {
            const isSideways = Math.abs(translationX) > Math.abs(translationY);
            offsetX.set(isSideways ? translationX : 0);
            offsetY.set(isSideways ? 0 : Math.max(translationY, 0));
        })
        .onEnd(({ velocityX, velocityY }) => {
            const projectedX = offsetX.get() + velocityX * FLING_PROJECTION_SEC;
            const projectedY = offsetY.get() + velocityY * FLING_PROJECTION_SEC;
            if (offsetY.get() > 0 && projectedY > COMMIT_DISTANCE) {
                scheduleOnRN(onClose);
                return;
            }
            if (offsetX.get() !== 0 && Math.abs(projectedX) > COMMIT_DISTANCE) {
                scheduleOnRN(onStepAuthor, -Math.sign(projectedX));
                // The next author slides in from the side that the finger left.
                offsetX.set(-offsetX.get());
            }
            offsetX.set(withTiming(0, SETTLE));
            offsetY.set(withTiming(0, SETTLE));
            scheduleOnRN(onSwipingChange, false);
        });

    const dragStyle = useAnimatedStyle(() => ({
        transform: [
            { translateX: offsetX.get() },
            { translateY: offsetY.get() },
            { scale: interpolate(offsetY.get(), [0, SHRINK_DISTANCE], [1, SHRUNK_SCALE]) },
        ],
    }));

    return (
        <GestureDetector gesture={pan}>
            <Animated.View style={[styles.area, dragStyle]}>{children}</Animated.View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
