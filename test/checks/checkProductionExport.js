/** Exports the production entry for every platform, and fails if a bundle holds dev or test code. */
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import runExpoExport from '../support/runExpoExport.js';

const PLATFORMS = ['ios', 'android', 'web'];
const OUTPUT_DIRECTORY = path.resolve('.local/production-export');
const APP_SOURCE = '/App.js';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test)\//;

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
        '--no-minify',
        '--source-maps',
        '--no-bytecode',
        '--output-dir',
        OUTPUT_DIRECTORY,
    ];
    if (!(await runExpoExport(args))) {
        return ['The production export failed.'];
    }
    return (await Promise.all(PLATFORMS.map(checkPlatform))).flat();
}
