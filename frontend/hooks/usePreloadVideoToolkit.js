/** Downloads the video toolkit in a browser soon after start-up, so that trimming works offline. */
import { noop } from 'es-toolkit/function';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import loadVideoToolkit from '../../backend/video/loadVideoToolkit.js';
import useIsOnline from './useIsOnline.js';

const PRELOAD_DELAY_MS = 3000;

export default function usePreloadVideoToolkit() {
    const isOnline = useIsOnline();
    useEffect(() => {
        if (Platform.OS !== 'web' || !isOnline) return undefined;
        // A failed download is repeated on reconnecting and on first use.
        const timer = setTimeout(() => loadVideoToolkit().catch(noop), PRELOAD_DELAY_MS);
        return () => clearTimeout(timer);
    }, [isOnline]);
}
