/** Stores each outbox entry under its own AsyncStorage key, with copies of its files. */
import { sortBy } from 'es-toolkit/array';
import {
    getAccountKey,
    listStoredKeys,
    readStoredValue,
    removeStoredValue,
    writeStoredValue,
} from '../device/accountStorage.js';
import localFiles from '../device/localFiles.js';

export default function createOutboxStorage(userId) {
    const keyPrefix = getAccountKey(userId, 'outbox:');

    async function load() {
        const entries = await Promise.all((await listStoredKeys(keyPrefix)).map(readStoredValue));
        return sortBy(entries.filter(Boolean), ['sequence']);
    }

    function save(entry) {
        return writeStoredValue(keyPrefix + entry.sequence, entry);
    }

    async function remove(entry) {
        await removeStoredValue(keyPrefix + entry.sequence);
        await Promise.all(entry.files.map((file) => localFiles.remove(file.name)));
    }

    async function add(entry, files) {
        const stored = { ...entry, userId, files: [] };
        try {
            for (const { uri, kind } of files) {
                stored.files.push({
                    name: await localFiles.save(userId, uri),
                    kind,
                    mediaId: null,
                });
            }
            await save(stored);
            return stored;
        } catch (error) {
            await remove(stored);
            throw error;
        }
    }

    return { load, add, save, remove };
}
