/** `npm run screenshots [-- name...]`: captures the seeded app, and fails on an axe or console error. */
import '../../dev/stack/setEmulatorVariables.js';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import seedTown from '../../dev/seed/seedTown.js';
import { warmFunctions } from '../../dev/stack/functionsEmulator.js';
import { runProgram } from '../../dev/stack/lifecycle.js';
import startStack, {
    checkStackRequirements,
    getStateDirectory,
} from '../../dev/stack/startStack.js';
import { exportWebBuild, serveWebBuild } from '../support/webBuild.js';
import captureScreens from './captureScreens.js';
import createExtraMembers from './createExtraMembers.js';
import createStressContent from './createStressContent.js';
import loadSeededTown from './loadSeededTown.js';

runProgram(async () => {
    await checkStackRequirements();
    const stateDirectory = getStateDirectory('screenshot-stack');
    const webDirectory = path.join(stateDirectory, 'web');
    await rm(stateDirectory, { recursive: true, force: true });
    await startStack({ stateDirectory });
    await Promise.all([seedTown(), exportWebBuild(webDirectory)]);
    await warmFunctions();
    await serveWebBuild(webDirectory);
    const [seededTown, extraMembers, stress] = await Promise.all([
        loadSeededTown(),
        createExtraMembers(),
        createStressContent(),
    ]);
    const town = { ...seededTown, ...extraMembers, stress };
    return (await captureScreens(town, process.argv.slice(2))) === 0 ? 0 : 1;
});
