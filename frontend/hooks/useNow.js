/** Returns the current time in ms, updated every `intervalMs` and on return to the foreground. */
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { MINUTE_MS } from '../../functions/domain/time.js';

export default function useNow(intervalMs = MINUTE_MS) {
    const [now, setNow] = useState(Date.now);
    useEffect(() => {
        const updateNow = () => setNow(Date.now());
        const timer = setInterval(updateNow, intervalMs);
        const subscription = AppState.addEventListener('change', updateNow);
        return () => {
            clearInterval(timer);
            subscription.remove();
        };
    }, [intervalMs]);
    return now;
}
