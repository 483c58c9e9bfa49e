/** Starts Expo on the dev entry, and builds the web bundle so that the first page load is fast. */
import path from 'node:path';
import { getStackPorts, getUrl } from './environment.js';
import { SetupError } from './lifecycle.js';
import { startService } from './processes.js';

const BUNDLE_PATH_PATTERN = /<script src="([^"]+)"/;
const PROGRESS_LINE_PATTERN = /^\s*$|Bundled \d+ms|[░▓]|^Waiting on|^Logs for your project/;

async function buildWebBundle() {
    const html = await (await fetch(getUrl('app'))).text();
    const response = await fetch(getUrl('app') + html.match(BUNDLE_PATH_PATTERN)[1]);
    await response.arrayBuffer();
    if (!response.ok) throw new SetupError('The web bundle failed to build. The error is above.');
}

/** With a `lanAddress`, Expo accepts connections from the network and advertises that address. */
export default async function startExpo({ stateDirectory, lanAddress }) {
    const args = ['start', 'dev', '--port', String(getStackPorts().app)];
    await startService('expo', [...args, lanAddress ? '--lan' : '--localhost'], {
        env: {
            REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
            // Lazy bundles are requested relative to dev/, which does not contain the app.
            EXPO_NO_METRO_LAZY: '1',
            // Makes "localhost" resolve to the IPv4 address that the rest of the stack uses.
            NODE_OPTIONS: '--dns-result-order=ipv4first',
        },
        logPath: path.join(stateDirectory, 'expo.log'),
        readyPattern: /^Waiting on/,
        onLine(line) {
            if (!PROGRESS_LINE_PATTERN.test(line)) console.log(line);
        },
    });
    await buildWebBundle();
}
