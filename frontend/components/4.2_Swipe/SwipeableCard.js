/** A card that tilts as it is dragged and leaves the screen on a like or a pass. */
import { useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
    useAnimatedStyle,
    useDerivedValue,
    useSharedValue,
    withSpring,
    withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import getSwipeAction from '../../helper/dating/getSwipeAction.js';
import playHaptic from '../../helper/playHaptic.js';
import useContentWidth from '../../hooks/useContentWidth.js';
import { motion } from '../../theme.js';
import DatingCard from '../dating/DatingCard.js';
import CardOptionsButton from './CardOptionsButton.js';
import SwipeStamp from './SwipeStamp.js';

const ACTIVATION_DISTANCE = 10;
const TILT_DEGREES_PER_WIDTH = 18;
const EXIT_DISTANCE_IN_WIDTHS = 1.5;
const NEXT_CARD_SCALE = 0.94;

/**
 * @param ref Receives `{ swipe(action) }`, for the buttons.
 * @param onSwiped Called with 'like' or 'pass' once the card has left the screen.
 */
export default function SwipeableCard({ ref, card, isTop, canSwipe, onSwiped }) {
    const width = useContentWidth();
    const offsetX = useSharedValue(0);
    const offsetY = useSharedValue(0);
    const hasDragged = useSharedValue(false);
    const isLeaving = useSharedValue(false);
    const scale = useDerivedValue(() =>
        withTiming(isTop ? 1 : NEXT_CARD_SCALE, { duration: motion.fadeMs }),
    );

    function startExit(action) {
        if (isLeaving.get()) return;
        isLeaving.set(true);
        if (action === 'like') playHaptic();
        const exitX = (action === 'like' ? 1 : -1) * EXIT_DISTANCE_IN_WIDTHS * width;
        offsetX.set(
            withTiming(exitX, { duration: motion.moveMs }, () => scheduleOnRN(onSwiped, action)),
        );
    }

    useImperativeHandle(ref, () => ({ swipe: startExit }));

    const pan = Gesture.Pan()
        .enabled(isTop && canSwipe)
        .minDistance(ACTIVATION_DISTANCE)
        .onBegin(() => hasDragged.set(false))
        .onStart(() => hasDragged.set(true))
        .onUpdate(({ translationX, translationY }) => {
            if (isLeaving.get()) return;
            offsetX.set(translationX);
            offsetY.set(translationY);
        })
        .onEnd((event, isCompleted) => {
            const action = isCompleted ? getSwipeAction(event) : null;
            if (action) {
                scheduleOnRN(startExit, action);
            } else if (!isLeaving.get()) {
                offsetX.set(withSpring(0));
                offsetY.set(withSpring(0));
            }
        });

    const motionStyle = useAnimatedStyle(() => ({
        transform: [
            { translateX: offsetX.get() },
            { translateY: offsetY.get() },
            { rotate: `${(offsetX.get() / width) * TILT_DEGREES_PER_WIDTH}deg` },
            { scale: scale.get() },
        ],
    }));

    return (
        <GestureDetector gesture={pan}>
            <Animated.View
                aria-hidden={!isTop}
                inert={!isTop}
                style={[StyleSheet.absoluteFill, !isTop && styles.covered, motionStyle]}
            >
                <DatingCard
                    card={card}
                    optionsButton={<CardOptionsButton card={card} />}
                    shouldIgnorePress={() => hasDragged.get()}
                    style={StyleSheet.absoluteFill}
                />
                <SwipeStamp action="like" offsetX={offsetX} />
                <SwipeStamp action="pass" offsetX={offsetX} />
            </Animated.View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    covered: { pointerEvents: 'none' },
});
