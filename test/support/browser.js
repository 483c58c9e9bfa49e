/** Chromium settings and signed-in browser contexts, for the browser tests and the benchmarks. */
import { FIREBASE_CONFIG } from '../../dev/project.js';
import { getUrl, LOOPBACK_HOST } from '../../dev/stack/environment.js';
import { findChromium } from '../../dev/stack/prerequisites.js';

const PHONE_VIEWPORT = { width: 390, height: 844 };

export function getLaunchOptions() {
    return {
        executablePath: findChromium(),
        args: [
            // Fails requests to every other host. Unlike route(), it leaves the HTTP cache on.
            `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`,
            '--no-proxy-server',
            '--disable-gpu',
            '--font-render-hinting=none',
            '--use-fake-device-for-media-stream',
            '--use-fake-ui-for-media-stream',
        ],
    };
}

/** The localStorage entry from which the Auth SDK restores a session. */
function getSessionEntry(member) {
    return {
        name: `firebase:authUser:${FIREBASE_CONFIG.apiKey}:[DEFAULT]`,
        value: JSON.stringify(member.auth.currentUser),
    };
}

/** Options for a phone-sized context, signed in as `member`, or signed out when it is null. */
export function getContextOptions(member, origin = getUrl('app')) {
    const origins = member ? [{ origin, localStorage: [getSessionEntry(member)] }] : [];
    return { baseURL: origin, viewport: PHONE_VIEWPORT, storageState: { cookies: [], origins } };
}
