/** Runs `expo export` on every core, which Metro's default does not. Resolves with its success. */
import { availableParallelism } from 'node:os';
import { runCommand } from '../../dev/stack/processes.js';

export default async function runExpoExport(args, env) {
    const workerArgs = ['--max-workers', String(availableParallelism())];
    return (
        (await runCommand('expo', ['export', ...workerArgs, ...args], { env, isQuiet: true })) === 0
    );
}
