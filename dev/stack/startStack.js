/** Starts the emulators and the stand-in server for `npm run dev`, the tests and the benchmarks. */
import { mkdir } from 'node:fs/promises';
import { createServer } from 'node:net';
import path from 'node:path';
import createStandInServer from '../standIns/server/createStandInServer.js';
import { adminAuth } from './admin.js';
import { getPortOffset, getStackPorts, LOOPBACK_HOST } from './environment.js';
import listenOnPort from './listenOnPort.js';
import { requireEmulatorPrograms } from './prerequisites.js';
import startEmulators from './startEmulators.js';

export const ALL_EMULATORS = ['auth', 'firestore', 'functions'];

/** The directory for a stack's logs and data. Stacks with different port offsets never share one. */
export function getStateDirectory(name) {
    const offset = getPortOffset();
    return path.resolve('.local', offset === 0 ? name : `${name}-${offset}`);
}

/** Throws unless the stack can start. Call it before deleting state that a running stack may own. */
export async function checkStackRequirements() {
    requireEmulatorPrograms();
    for (const port of Object.values(getStackPorts())) {
        (await listenOnPort(createServer(), port)).close();
    }
}

/** The emulators import their data from `dataDirectory`, if it exists. */
export default async function startStack({
    stateDirectory,
    dataDirectory,
    emulators = ALL_EMULATORS,
    host = LOOPBACK_HOST,
    log = () => {},
}) {
    await mkdir(stateDirectory, { recursive: true });

    const standIns = await createStandInServer({
        mediaDirectory: path.join(stateDirectory, 'media'),
        verifyIdToken: (idToken) => adminAuth.verifyIdToken(idToken),
        log,
    });
    const server = await listenOnPort(standIns, getStackPorts().standIns, host);
    // Closing an idle connection can race with a function worker that is about to reuse it.
    server.keepAliveTimeout = 0;

    await startEmulators({ emulators, stateDirectory, dataDirectory, host });
}
