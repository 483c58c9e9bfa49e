/** Calls `callback` with the path of a new directory, which is deleted afterwards. */
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export default async function withTemporaryDirectory(callback) {
    const directory = await mkdtemp(join(tmpdir(), 'liftfolk-'));
    try {
        return await callback(directory);
    } finally {
        await rm(directory, { recursive: true, force: true });
    }
}
