/** `npm run dev -- [--reset] [--lan] [--near=LAT,LNG]`: runs the app locally until Ctrl-C. */
import './stack/setEmulatorVariables.js';
import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import areas from '../functions/areas.js';
import runSweeps from '../functions/runtime/runSweeps.js';
import checkInSampleMembers from './seed/checkInSampleMembers.js';
import readJson from './seed/readJson.js';
import seedTown from './seed/seedTown.js';
import { parseTownCenter, printTownCenter } from './seed/townCenter.js';
import { getStackPorts, LOOPBACK_HOST } from './stack/environment.js';
import { reloadFunctionsOnChange, warmFunctions } from './stack/functionsEmulator.js';
import { addCleanup, parseArguments, runProgram, SetupError } from './stack/lifecycle.js';
import { hasFfmpeg } from './stack/prerequisites.js';
import { exportEmulatorData } from './stack/startEmulators.js';
import startExpo from './stack/startExpo.js';
import startStack, { checkStackRequirements, getStateDirectory } from './stack/startStack.js';
import serverServices from './standIns/serverServices.js';

const MAINTENANCE_INTERVAL_MS = 60_000;

function findLanAddress() {
    const addresses = Object.values(networkInterfaces()).flat();
    const lanAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
    if (!lanAddress) throw new SetupError('--lan needs a network connection, and none was found.');
    return lanAddress.address;
}

/** Sweeps and saves on a timer, so that even a killed process loses at most one interval. */
async function runMaintenance(dataDirectory) {
    for (;;) {
        await delay(MAINTENANCE_INTERVAL_MS);
        await runSweeps(areas, serverServices).catch(console.error);
        await checkInSampleMembers().catch(console.error);
        await exportEmulatorData(dataDirectory).catch(console.error);
    }
}

function printReadyMessage(lanAddress) {
    const ports = getStackPorts();
    console.log(`\nLiftfolk is ready at http://localhost:${ports.app}`);
    if (lanAddress) console.log(`On a phone on this network: exp://${lanAddress}:${ports.app}`);
    console.log(`Mail and SMS outbox: http://localhost:${ports.standIns}\n`);
    for (const { role, email, password } of readJson('../accounts.json')) {
        console.log(`  ${role.padEnd(10)} ${email.padEnd(25)} ${password}`);
    }
    console.log('\nPress Ctrl-C to stop.');
}

runProgram(async () => {
    const { values: flags } = parseArguments({
        options: { reset: { type: 'boolean' }, lan: { type: 'boolean' }, near: { type: 'string' } },
    });
    const center = flags.near === undefined ? undefined : parseTownCenter(flags.near);
    const lanAddress = flags.lan ? findLanAddress() : undefined;
    await checkStackRequirements();
    if (!hasFfmpeg()) console.log('ffmpeg is not on PATH: publishing video or audio needs it.');

    const stateDirectory = getStateDirectory('dev');
    const dataDirectory = path.join(stateDirectory, 'data');
    // Data is first saved after the seed finishes, so an interrupted seed starts over.
    const shouldSeed = flags.reset || !existsSync(dataDirectory);
    if (center && !shouldSeed) {
        throw new SetupError(
            '--near moves the town as it is seeded. Add --reset to seed it again.',
        );
    }
    if (shouldSeed) await rm(stateDirectory, { recursive: true, force: true });

    console.log('Starting the emulators…');
    const host = flags.lan ? '0.0.0.0' : LOOPBACK_HOST;
    await startStack({ stateDirectory, dataDirectory, host, log: console.log });

    async function prepareServer() {
        if (shouldSeed) {
            console.log('Seeding the sample town…');
            await seedTown({ center });
            await exportEmulatorData(dataDirectory);
        }
        addCleanup(() => exportEmulatorData(dataDirectory));
        await warmFunctions();
    }
    await Promise.all([prepareServer(), startExpo({ stateDirectory, lanAddress })]);

    reloadFunctionsOnChange();
    await printTownCenter();
    printReadyMessage(lanAddress);
    await runMaintenance(dataDirectory);
});
