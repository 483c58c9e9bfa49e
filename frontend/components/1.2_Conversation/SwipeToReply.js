/** Calls `onReply` when its children are dragged to the right. Reply is also in a message's options. */
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import playHaptic from '../../helper/playHaptic.js';
import { motion } from '../../theme.js';

const REPLY_DISTANCE = 56;
const ACTIVATION_DISTANCE = 16;
const MAX_VERTICAL_DRIFT = 10;
/** A drag from the screen's left edge is the system's back gesture. */
const BACK_GESTURE_WIDTH = 24;

/** @param offset A shared value that receives the distance dragged. */
export default function SwipeToReply({ offset, isEnabled, onReply, style, children }) {
    const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

    function startReply() {
        playHaptic();
        onReply();
    }

    const pan = Gesture.Pan()
        .enabled(isEnabled)
        .hitSlop({ left: -BACK_GESTURE_WIDTH })
        .activeOffsetX(ACTIVATION_DISTANCE)
        .failOffsetY([-MAX_VERTICAL_DRIFT, MAX_VERTICAL_DRIFT])
        .onUpdate(({ translationX }) => offset.set(clamp(translationX, 0, REPLY_DISTANCE)))
        .onEnd(({ translationX }, isCompleted) => {
            if (isCompleted && translationX >= REPLY_DISTANCE) scheduleOnRN(startReply);
        })
        .onFinalize(() => offset.set(withTiming(0, { duration: motion.fadeMs })));

    return (
        <GestureDetector gesture={pan} touchAction="pan-y">
            <Animated.View style={[style, offsetStyle]}>{children}</Animated.View>
        </GestureDetector>
    );
}
