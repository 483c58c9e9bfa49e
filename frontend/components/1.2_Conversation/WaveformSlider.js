/** A waveform that seeks on a tap, a drag or a screen reader's adjustment. */
import { clamp } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import formatPlaybackTime from '../../helper/formatPlaybackTime.js';
import useLayoutSize from '../../hooks/useLayoutSize.js';
import { sizes } from '../../theme.js';
import Waveform from './Waveform.js';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const STEP_SEC = 5;
const DRAG_DISTANCE = 4;

export default function WaveformSlider({ levels, positionSec, durationSec, palette, onSeek }) {
    const [size, handleLayout] = useLayoutSize();
    const [dragProgress, setDragProgress] = useState(null);
    const getProgress = ({ x }) => clamp(x / size.width, 0, 1);
    const seekToPointer = (event) => onSeek(getProgress(event) * durationSec);

    const tap = Gesture.Tap().runOnJS(true).onEnd(seekToPointer);
    const drag = Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-DRAG_DISTANCE, DRAG_DISTANCE])
        .onUpdate((event) => setDragProgress(getProgress(event)))
        .onEnd(seekToPointer)
        .onFinalize(() => setDragProgress(null));

    function stepPosition({ nativeEvent: { actionName } }) {
        const stepSec = actionName === 'increment' ? STEP_SEC : -STEP_SEC;
        onSeek(clamp(positionSec + stepSec, 0, durationSec));
    }

    return (
        <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
            <View
                accessible
                role="slider"
                aria-label="Voice note position"
                aria-valuemin={0}
                aria-valuemax={Math.round(durationSec)}
                aria-valuenow={Math.round(positionSec)}
                aria-valuetext={`${formatPlaybackTime(positionSec)} of ${formatPlaybackTime(durationSec)}`}
                accessibilityActions={ACCESSIBILITY_ACTIONS}
                style={styles.slider}
                onAccessibilityAction={stepPosition}
                onLayout={handleLayout}
            >
                <Waveform
                    levels={levels}
                    progress={dragProgress ?? positionSec / durationSec}
                    palette={palette}
                />
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    slider: { flex: 1, height: sizes.touchTarget },
});
