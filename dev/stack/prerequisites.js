/** Finds the programs that npm does not install, and names the one that is missing. */
import { spawnSync } from 'node:child_process';
import which from 'which';
import { SetupError } from './lifecycle.js';

// The headless shell comes first: it opens a browser context without building a window's UI.
const CHROMIUM_COMMANDS = [
    'chromium-headless-shell',
    'chromium',
    'chromium-browser',
    'google-chrome',
];

const findProgram = (command) => which.sync(command, { nothrow: true });

export function requireEmulatorPrograms() {
    if (!findProgram('firebase')) {
        throw new SetupError(
            'The Firebase CLI is not on PATH: run `npm install -g firebase-tools@14`.',
        );
    }
    // macOS has a `java` stub on PATH even when no runtime is installed.
    if (spawnSync('java', ['-version']).status !== 0) {
        throw new SetupError('Java is not on PATH: the Firestore emulator needs Java 17 or newer.');
    }
}

export function hasFfmpeg() {
    return Boolean(findProgram(process.env.FFMPEG_PATH ?? 'ffmpeg'));
}

export function findChromium() {
    const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS;
    const executablePath = commands.map(findProgram).find(Boolean);
    if (!executablePath) {
        throw new SetupError('Chromium was not found: put it on PATH or set CHROMIUM_PATH.');
    }
    return executablePath;
}
