/** Reports uncaught errors and unhandled promise rejections. */
import { delay } from 'es-toolkit/promise';
import { Platform } from 'react-native';
import recordCrash from './recordCrash.js';

const FATAL_REPORT_TIMEOUT_MS = 2000;

function watchBrowserErrors() {
    window.addEventListener('error', ({ error }) => recordCrash(error, { source: 'uncaught' }));
    window.addEventListener('unhandledrejection', (event) => {
        // expo-audio does not handle the promise of play(), which an early pause rejects.
        if (event.reason?.name === 'AbortError') event.preventDefault();
        else recordCrash(event.reason, { source: 'unhandledRejection' });
    });
}

function watchPhoneErrors() {
    const { ErrorUtils, HermesInternal } = globalThis;
    const defaultHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler(async (error, isFatal) => {
        const reporting = recordCrash(error, { source: 'uncaught' });
        // The default handler ends the process on a fatal error.
        if (isFatal) await Promise.race([reporting, delay(FATAL_REPORT_TIMEOUT_MS)]);
        defaultHandler(error, isFatal);
    });
    // This replaces React Native's own tracker, so the rejection is passed on for logging.
    HermesInternal.enablePromiseRejectionTracker({
        allRejections: true,
        onUnhandled(_id, reason) {
            recordCrash(reason, { source: 'unhandledRejection' });
            defaultHandler(reason, false);
        },
    });
}

export default function watchUnhandledErrors() {
    if (Platform.OS === 'web') watchBrowserErrors();
    else watchPhoneErrors();
}
