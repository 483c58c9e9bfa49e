/** Starts child processes that stop when this program does. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';
import { addCleanup, failProgram, SetupError } from './lifecycle.js';

const ERROR_LINE_COUNT = 15;

// Keeps the Expo and Firebase CLIs from checking for updates and sending telemetry.
const OFFLINE_VARIABLES = {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
};

function spawnChild(command, args, { env, ...options }) {
    const child = spawn(command, args, {
        ...options,
        env: { ...process.env, ...OFFLINE_VARIABLES, ...env },
        // In its own process group, a child gets exactly one SIGINT on Ctrl-C. A second one makes
        // the Firebase CLI exit without stopping the Firestore emulator.
        detached: true,
    });
    const exited = once(child, 'exit').then(([exitCode]) => exitCode);
    addCleanup(() => {
        child.kill('SIGINT');
        return exited;
    });
    return { child, exited };
}

/** Runs a command to completion with its output in the terminal. Resolves with its exit code. */
export function runCommand(command, args, { env, isQuiet = false } = {}) {
    const stdio = ['ignore', isQuiet ? 'ignore' : 'inherit', 'inherit'];
    return spawnChild(command, args, { env, stdio }).exited;
}

/** Starts a long-running command, and resolves when a line of its output matches `readyPattern`. */
export function startService(command, args, { readyPattern, logPath, onLine, cwd, env }) {
    const stdio = ['ignore', 'pipe', 'pipe'];
    const { child, exited } = spawnChild(command, args, { cwd, env, stdio });
    const logFile = createWriteStream(logPath);
    let recentLines = [];

    exited.then((exitCode) => {
        const summary = `${command} exited with code ${exitCode}. Its full log is ${logPath}.`;
        failProgram(new SetupError([...recentLines, summary].join('\n')));
    });

    return new Promise((resolve) => {
        function handleLine(rawLine) {
            const line = stripVTControlCharacters(rawLine);
            logFile.write(`${line}\n`);
            recentLines = [...recentLines, line].slice(-ERROR_LINE_COUNT);
            onLine?.(line);
            if (readyPattern.test(line)) {
                resolve();
            }
        }
        createInterface(child.stdout).on('line', handleLine);
        createInterface(child.stderr).on('line', handleLine);
    });
}
