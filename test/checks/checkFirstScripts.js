/** Fails if a script that the web export's HTML lists holds a library that should load later. */
import { readFile } from 'node:fs/promises';
import path from 'node:path';

const DEFERRED_PACKAGES = [
    '@firebase/firestore',
    'libphonenumber-js',
    'mediabunny',
    'react-hook-form',
    'zod',
];
const SCRIPT_PATH_PATTERN = /(?<=<script src=")[^"]+/g;

/** Resolves with a list of problems, which is empty when the check passes. */
export default async function checkFirstScripts(outputDirectory) {
    const readOutput = (filePath) => readFile(path.join(outputDirectory, filePath), 'utf8');
    const scriptPaths = (await readOutput('index.html')).match(SCRIPT_PATH_PATTERN);
    const sourceMaps = await Promise.all(
        scriptPaths.map((scriptPath) => readOutput(`${scriptPath}.map`)),
    );
    const sources = sourceMaps.flatMap((sourceMap) => JSON.parse(sourceMap).sources);
    const isIncluded = (name) =>
        sources.some((source) => source.includes(`/node_modules/${name}/`));
    return DEFERRED_PACKAGES.filter(isIncluded).map(
        (name) => `The web export loads ${name} before its first paint. See docs/architecture.md.`,
    );
}
