/** Runs a command-line program and stops whatever it started, however the program ends. */
import { constants } from 'node:os';
import { parseArgs } from 'node:util';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

const cleanups = [];
let isExiting = false;

/** Registers `cleanup` to run before the process exits. Cleanups run in reverse order. */
export function addCleanup(cleanup) {
    cleanups.push(cleanup);
}

async function exitProgram(exitCode) {
    if (isExiting) {
        return;
    }
    isExiting = true;
    while (cleanups.length > 0) {
        try {
            await cleanups.pop()();
        } catch (error) {
            console.error(error);
        }
    }
    process.exit(exitCode);
}

export function failProgram(error) {
    if (!isExiting) {
        console.error(error instanceof SetupError ? error.message : error);
    }
    return exitProgram(1);
}

/** A failure that the developer can fix from its message alone, printed without a stack trace. */
export class SetupError extends Error {}

export function parseArguments(config) {
    try {
        return parseArgs(config);
    } catch (error) {
        throw new SetupError(error.message);
    }
}

/** Runs `main`, and exits with the code that it resolves with. */
export async function runProgram(main) {
    for (const signal of STOP_SIGNALS) {
        process.on(signal, () => exitProgram(128 + constants.signals[signal]));
    }
    process.on('uncaughtException', failProgram);
    await main().then(exitProgram, failProgram);
}
