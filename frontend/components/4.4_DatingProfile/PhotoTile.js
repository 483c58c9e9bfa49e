/** A photo in the grid. Holding it lifts it, and `onDrop` receives how far it was dragged. */
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import getPhotoUris from '../../helper/getPhotoUris.js';
import playHaptic from '../../helper/playHaptic.js';
import { colors, radii, spacing } from '../../theme.js';
import FilteredPhoto from '../media/FilteredPhoto.js';
import MediaPill from '../media/MediaPill.js';
import Touchable from '../Touchable.js';

const HOLD_MS = 250;
const LIFTED_SCALE = 1.15;

export default function PhotoTile({ photo, index, disabled, style, onPress, onDrop }) {
    const dragOffset = useSharedValue(null);
    const hasDragged = useSharedValue(false);

    const drag = Gesture.Pan()
        .enabled(!disabled)
        .activateAfterLongPress(HOLD_MS)
        .onBegin(() => hasDragged.set(false))
        .onStart(() => {
            hasDragged.set(true);
            dragOffset.set({ translationX: 0, translationY: 0 });
            scheduleOnRN(playHaptic);
        })
        .onUpdate(({ translationX, translationY }) =>
            dragOffset.set({ translationX, translationY }),
        )
        .onEnd(({ translationX, translationY }, isCompleted) => {
            if (isCompleted) scheduleOnRN(onDrop, { translationX, translationY });
        })
        .onFinalize(() => dragOffset.set(null));

    const dragStyle = useAnimatedStyle(() => {
        const offset = dragOffset.get();
        return {
            zIndex: offset ? 1 : 0,
            transform: [
                { translateX: offset?.translationX ?? 0 },
                { translateY: offset?.translationY ?? 0 },
                { scale: offset ? LIFTED_SCALE : 1 },
            ],
        };
    });

    // A browser fires a press at the end of a drag.
    function handlePress() {
        if (!hasDragged.get()) onPress();
    }

    return (
        <GestureDetector gesture={drag} touchAction="pan-y">
            <Animated.View style={[style, dragStyle]}>
                <Touchable
                    label={`Photo ${index + 1}`}
                    disabled={disabled}
                    style={styles.tile}
                    onPress={handlePress}
                >
                    <FilteredPhoto uri={getPhotoUris(photo).thumbnailUri} />
                    {index === 0 && <MediaPill label="Main" style={styles.mainLabel} />}
                </Touchable>
            </Animated.View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    tile: {
        flex: 1,
        overflow: 'hidden',
        borderRadius: radii.card,
        backgroundColor: colors.surface,
    },
    mainLabel: { position: 'absolute', bottom: spacing.sm, left: spacing.sm },
});
