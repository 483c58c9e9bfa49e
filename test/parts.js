/** The parts of `npm test`, in running order. Each `run` resolves with { passed, failed }. */
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { sumBy } from 'es-toolkit';
import { runCommand } from '../dev/stack/processes.js';
import { ALL_EMULATORS } from '../dev/stack/startStack.js';
import checkFunctionsPackage from './checks/checkFunctionsPackage.js';
import checkIndexes from './checks/checkIndexes.js';
import checkProductionExport from './checks/checkProductionExport.js';
import clearDatabase from './support/clearDatabase.js';
import { exportWebBuild, serveWebBuild } from './support/webBuild.js';

const NATIVE_MODULES = {
    NODE_OPTIONS: '--experimental-vm-modules --disable-warning=ExperimentalWarning',
};

const countCheck = (didPass) => (didPass ? { passed: 1, failed: 0 } : { passed: 0, failed: 1 });
const readReport = async (reportPath) => JSON.parse(await readFile(reportPath, 'utf8'));

export function sumCounts(counts) {
    return {
        passed: sumBy(counts, ({ passed }) => passed),
        failed: sumBy(counts, ({ failed }) => failed),
    };
}

/** A runner can fail with no failed test, as when a file does not load. That counts as one. */
function countTests(exitCode, { passed, failed }) {
    return { passed, failed: exitCode === 0 ? failed : Math.max(failed, 1) };
}

async function runScript(name) {
    return countCheck((await runCommand('npm', ['run', '--silent', name])) === 0);
}

async function runCheck(check) {
    const problems = await check();
    problems.forEach((problem) => console.error(problem));
    return countCheck(problems.length === 0);
}

async function runJest(name, { args, stateDirectory }, env) {
    const reportPath = path.join(stateDirectory, `${name}.json`);
    const options = [
        `--config=test/${name}/jest.config.js`,
        '--passWithNoTests',
        '--json',
        `--outputFile=${reportPath}`,
    ];
    const exitCode = await runCommand('jest', [...options, ...args], { env });
    const report = await readReport(reportPath);
    return countTests(exitCode, { passed: report.numPassedTests, failed: report.numFailedTests });
}

async function runPlaywright(project, { args, stateDirectory }) {
    // The emulator has no indexes, so earlier tests' documents slow every listener.
    await clearDatabase();
    const reportPath = path.join(stateDirectory, `e2e-${project}.json`);
    const options = [
        '--config=test/e2e/playwright.config.js',
        '--reporter=list,json',
        '--pass-with-no-tests',
        `--project=${project}`,
    ];
    const exitCode = await runCommand('playwright', ['test', ...args, ...options], {
        env: { PLAYWRIGHT_JSON_OUTPUT_FILE: reportPath },
    });
    const { stats } = await readReport(reportPath);
    return countTests(exitCode, { passed: stats.expected, failed: stats.unexpected });
}

async function runBrowserTests(options) {
    const webDirectory = path.join(options.stateDirectory, 'web');
    await exportWebBuild(webDirectory);
    await serveWebBuild(webDirectory);
    return sumCounts([
        await runPlaywright('parallel', options),
        await runPlaywright('clock', options),
    ]);
}

async function runExportChecks() {
    return sumCounts([
        await runCheck(checkFunctionsPackage),
        await runCheck(checkProductionExport),
    ]);
}

/** A background part prints little, and uses the cores that the parts after it leave idle. */
export const PARTS = {
    lint: { run: () => runScript('lint'), runsInBackground: true },
    format: { run: () => runScript('format:check'), runsInBackground: true },
    unit: { run: (options) => runJest('unit', options) },
    export: { run: runExportChecks, runsInBackground: true },
    rules: {
        emulators: ['firestore'],
        run: (options) => runJest('rules', options, NATIVE_MODULES),
    },
    faults: {
        emulators: ['auth', 'firestore'],
        run: (options) => runJest('faults', options, NATIVE_MODULES),
    },
    functions: {
        emulators: ALL_EMULATORS,
        run: (options) => runJest('functions', options, NATIVE_MODULES),
    },
    e2e: { emulators: ALL_EMULATORS, run: runBrowserTests },
};

/** Runs after the parts that send the app's queries to the emulator. */
export const INDEX_CHECK = { run: () => runCheck(checkIndexes) };
