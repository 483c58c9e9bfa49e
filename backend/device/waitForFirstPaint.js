/**
 * Resolves once a browser has painted content, so that deferred scripts do not compete with the
 * first screen's fonts and rendering. On a phone it resolves at once.
 */
import { once } from 'es-toolkit/function';
import { Platform } from 'react-native';

// A background tab does not paint.
const TIMEOUT_MS = 5000;

async function waitForFirstPaint() {
    if (Platform.OS !== 'web') return;
    await new Promise((resolve) => {
        const timer = setTimeout(resolve, TIMEOUT_MS);
        new PerformanceObserver((entries) => {
            if (entries.getEntriesByName('first-contentful-paint').length === 0) return;
            clearTimeout(timer);
            resolve();
        }).observe({ type: 'paint', buffered: true });
    });
}

export default once(waitForFirstPaint);
