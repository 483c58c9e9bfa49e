/** A deployment uploads functions/ alone. This loads a copy that can import only its own dependencies. */
import { cp, mkdir, readFile, symlink } from 'node:fs/promises';
import path from 'node:path';
import { PROJECT_ID } from '../../dev/project.js';
import { runCommand } from '../../dev/stack/processes.js';
import withTemporaryDirectory from '../../functions/video/withTemporaryDirectory.js';

const getInstalledPath = (packageName) => path.resolve('node_modules', packageName);

async function readManifest(directory) {
    return JSON.parse(await readFile(path.join(directory, 'package.json'), 'utf8'));
}

async function checkPinnedVersion([packageName, pinnedVersion]) {
    const { version } = await readManifest(getInstalledPath(packageName));
    if (version === pinnedVersion) return [];
    return [
        `functions/package.json pins ${packageName} ${pinnedVersion}, but the tests use ${version}.`,
    ];
}

async function checkIsolatedLoad(packageNames, directory) {
    await cp('functions', directory, {
        recursive: true,
        filter: (source) => path.basename(source) !== 'node_modules',
    });
    for (const packageName of packageNames) {
        const linkPath = path.join(directory, 'node_modules', packageName);
        await mkdir(path.dirname(linkPath), { recursive: true });
        await symlink(getInstalledPath(packageName), linkPath);
    }
    const exitCode = await runCommand(process.execPath, [directory], {
        env: { GCLOUD_PROJECT: PROJECT_ID },
    });
    return exitCode === 0
        ? []
        : ['A copy of functions/ does not load with only its own dependencies.'];
}

/** Resolves with a list of problems, which is empty when the check passes. */
export default async function checkFunctionsPackage() {
    const { dependencies } = await readManifest('functions');
    const problems = await Promise.all([
        ...Object.entries(dependencies).map(checkPinnedVersion),
        withTemporaryDirectory((directory) =>
            checkIsolatedLoad(Object.keys(dependencies), directory),
        ),
    ]);
    return problems.flat();
}
