/** Starts the Auth, Firestore and Functions emulators on the stack's ports. */
import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PROJECT_ID } from '../project.js';
import { getStackPorts, getUrl, LOOPBACK_HOST } from './environment.js';
import { addCleanup } from './lifecycle.js';
import { startService } from './processes.js';

// The emulator starts a 100 MB process for every concurrent invocation of a function.
const MAX_CONCURRENT_INVOCATIONS = 4;
const DISCOVERY_TIMEOUT_SEC = 120;
const FUNCTION_OUTPUT_PATTERN = /^>|Error\b|^\s+at /;
const DEBUG_OUTPUT_PATTERN = /"severity":"DEBUG"/;

/** The CLI takes ports only from its config file, so each stack gets a copy of firebase.dev.json. */
async function writeConfig(stateDirectory, host) {
    const config = JSON.parse(await readFile('firebase.dev.json', 'utf8'));
    const ports = getStackPorts();
    config.firestore.rules = path.resolve(config.firestore.rules);
    config.functions.source = path.relative(stateDirectory, config.functions.source);
    for (const name of ['auth', 'firestore', 'functions']) {
        config.emulators[name] = { host, port: ports[name] };
    }
    for (const name of ['hub', 'logging', 'eventarc', 'tasks']) {
        config.emulators[name] = { host: LOOPBACK_HOST, port: ports[name] };
    }
    config.emulators.firestore.websocketPort = ports.firestoreWebsocket;
    await writeFile(path.join(stateDirectory, 'firebase.json'), JSON.stringify(config, null, 4));
}

export default async function startEmulators({ emulators, stateDirectory, dataDirectory, host }) {
    await writeConfig(stateDirectory, host);

    // The hub's locator file is named after the project, so stacks must not share a TMPDIR.
    const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'liftfolk-'));
    addCleanup(() => rm(temporaryDirectory, { recursive: true, force: true }));

    const args = ['emulators:start', '--project', PROJECT_ID, '--only', emulators.join(',')];
    if (dataDirectory && existsSync(dataDirectory)) {
        args.push('--import', dataDirectory);
    }

    const logPath = path.join(stateDirectory, 'emulators.log');
    await startService('firebase', args, {
        cwd: stateDirectory,
        env: {
            TMPDIR: temporaryDirectory,
            FUNCTIONS_EMULATOR_PARALLEL: MAX_CONCURRENT_INVOCATIONS,
            FUNCTIONS_DISCOVERY_TIMEOUT: DISCOVERY_TIMEOUT_SEC,
            // Discovery otherwise listens on a random port, which can be one of the stack's.
            FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
        },
        logPath,
        readyPattern: /All emulators ready/,
        onLine(line) {
            if (FUNCTION_OUTPUT_PATTERN.test(line) && !DEBUG_OUTPUT_PATTERN.test(line)) {
                console.log(line);
            }
        },
    });
}

/** Saves the Auth and Firestore data, for a later start to import. */
export async function exportEmulatorData(dataDirectory) {
    const response = await fetch(`${getUrl('hub')}/_admin/export`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ path: dataDirectory }),
    });
    if (!response.ok) {
        throw new Error(`Exporting to ${dataDirectory} failed: ${await response.text()}`);
    }
}
