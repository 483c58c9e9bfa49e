/** Plays a haptic when the server credits a new day to the member's streak. */
import { useEffect, useRef } from 'react';
import playHaptic from '../helper/playHaptic.js';
import useStreak from './useStreak.js';

export default function useStreakHaptic() {
    const dayCount = useStreak().streak?.activeDates.length;
    const previousCountRef = useRef(dayCount);
    useEffect(() => {
        const previousCount = previousCountRef.current;
        if (previousCount !== undefined && dayCount > previousCount) playHaptic();
        previousCountRef.current = dayCount;
    }, [dayCount]);
}
