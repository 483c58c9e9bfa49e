/** Usage: node test/run.js [part] [arguments for Jest or Playwright]. No part runs all of them. */
import { mkdir, rm } from 'node:fs/promises';
import { uniq } from 'es-toolkit';
import { runProgram, SetupError } from '../dev/stack/lifecycle.js';
import { findChromium } from '../dev/stack/prerequisites.js';
import startStack, { checkStackRequirements, getStateDirectory } from '../dev/stack/startStack.js';
import { INDEX_CHECK, PARTS, sumCounts } from './parts.js';

const formatCounts = ({ passed, failed }) => `${passed} passed, ${failed} failed`;

function selectParts(partName) {
    if (partName === undefined) {
        return { ...PARTS };
    }
    if (!Object.hasOwn(PARTS, partName)) {
        const names = Object.keys(PARTS).join(', ');
        throw new SetupError(`Unknown test part "${partName}". Expected one of: ${names}.`);
    }
    return { [partName]: PARTS[partName] };
}

async function runPart(name, part, options) {
    console.log(`\n=== ${name} ===`);
    const startedAt = Date.now();
    const counts = await part.run(options);
    if (counts.passed + counts.failed === 0) {
        throw new SetupError(`No ${name} test ran with the arguments [${options.args}].`);
    }
    return { name, ...counts, durationSec: Math.round((Date.now() - startedAt) / 1000) };
}

runProgram(async () => {
    const [partName, ...args] = process.argv.slice(2);
    const parts = selectParts(partName);
    const emulators = uniq(Object.values(parts).flatMap((part) => part.emulators ?? []));
    if (emulators.length > 0) {
        await checkStackRequirements();
    }
    if (emulators.includes('functions')) {
        parts.indexes = INDEX_CHECK;
    }
    if (parts.e2e) {
        findChromium();
    }

    const stateDirectory = getStateDirectory(`test-${partName ?? 'all'}`);
    await rm(stateDirectory, { recursive: true, force: true });
    await mkdir(stateDirectory, { recursive: true });

    const partRuns = [];
    let isStackRunning = false;
    for (const [name, part] of Object.entries(parts)) {
        if (part.emulators && !isStackRunning) {
            await startStack({ stateDirectory, emulators });
            isStackRunning = true;
        }
        const partRun = runPart(name, part, { args, stateDirectory });
        partRuns.push(partRun);
        if (!part.runsInBackground) await partRun;
    }
    const results = await Promise.all(partRuns);

    console.log();
    for (const result of results) {
        console.log(`${result.name.padEnd(10)} ${formatCounts(result)} (${result.durationSec} s)`);
    }
    const total = sumCounts(results);
    console.log(`\n${formatCounts(total)}`);
    return total.failed === 0 ? 0 : 1;
});
