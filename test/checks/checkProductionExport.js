/** Exports the production entry for every platform. No bundle may hold dev or test code. */
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import runExpoExport from '../support/runExpoExport.js';
import checkFirstScripts from './checkFirstScripts.js';
import checkProductionStart from './checkProductionStart.js';

const PLATFORMS = ['ios', 'android', 'web'];
const OUTPUT_DIRECTORY = path.resolve('.local/production-export');
const APP_SOURCE = '/App.js';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test)\//;
const SETTINGS = {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'demo-api-key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-liftfolk',
    EXPO_PUBLIC_FIREBASE_APP_ID: 'demo-app-id',
    EXPO_PUBLIC_SUPPORT_EMAIL: 'support@liftfolk.test',
};

async function readBundledSources(platform) {
    const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
    const mapNames = (await readdir(directory)).filter((name) => name.endsWith('.map'));
    const sourceMaps = await Promise.all(
        mapNames.map(async (name) => JSON.parse(await readFile(path.join(directory, name)))),
    );
    return sourceMaps.flatMap((sourceMap) => sourceMap.sources);
}

async function checkPlatform(platform) {
    const sources = await readBundledSources(platform);
    if (!sources.includes(APP_SOURCE)) {
        return [
            `The ${platform} source maps do not list ${APP_SOURCE}, so they cannot be checked.`,
        ];
    }
    return sources
        .filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source))
        .map((source) => `The ${platform} production bundle contains ${source}.`);
}

/** Resolves with a list of problems, which is empty when the check passes. */
export default async function checkProductionExport() {
    const args = [
        // This also keeps SETTINGS out of the Metro cache entries that a real export uses.
        '--no-minify',
        '--source-maps',
        '--no-bytecode',
        '--output-dir',
        OUTPUT_DIRECTORY,
    ];
    if (!(await runExpoExport(args, SETTINGS))) {
        return ['The production export failed.'];
    }
    const problems = await Promise.all([
        ...PLATFORMS.map(checkPlatform),
        checkFirstScripts(OUTPUT_DIRECTORY),
        checkProductionStart(OUTPUT_DIRECTORY),
    ]);
    return problems.flat();
}
