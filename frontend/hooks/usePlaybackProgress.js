/** Returns an animated 0-1 `progress`, and the VideoPlayer `onProgress` handler that drives it. */
import { useCallback } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { motion } from '../theme.js';

const SMOOTHING = { duration: motion.fadeMs, easing: Easing.linear };

export default function usePlaybackProgress() {
    const progress = useSharedValue(0);
    const handleProgress = useCallback(
        ({ currentSec, durationSec }) => {
            const fraction = currentSec / durationSec;
            const hasLooped = fraction < progress.get();
            progress.set(hasLooped ? fraction : withTiming(fraction, SMOOTHING));
        },
        [progress],
    );
    return { progress, handleProgress };
}
