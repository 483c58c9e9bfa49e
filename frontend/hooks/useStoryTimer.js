/** Runs `progress` to 1 over `durationMs`, then calls `onEnd`. It resumes where it was paused. */
import { useEffect, useEffectEvent } from 'react';
import { cancelAnimation, Easing, ReduceMotion, withTiming } from 'react-native-reanimated';

/** The bar tells the time left, so it also moves under the reduce-motion setting. */
const TIMING = { easing: Easing.linear, reduceMotion: ReduceMotion.Never };

export default function useStoryTimer({ progress, durationMs, isRunning, onEnd }) {
    const handleEnd = useEffectEvent(onEnd);
    useEffect(() => {
        if (!isRunning) return undefined;
        const remainingMs = (1 - progress.get()) * durationMs;
        progress.set(withTiming(1, { ...TIMING, duration: remainingMs }));
        const timer = setTimeout(() => handleEnd(), remainingMs);
        return () => {
            clearTimeout(timer);
            cancelAnimation(progress);
        };
    }, [progress, durationMs, isRunning]);
}
