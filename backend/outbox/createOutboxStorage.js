/** Stores each outbox entry under its own AsyncStorage key, with copies of its files. */
import { sortBy } from 'es-toolkit/array';
import { isPlainObject } from 'es-toolkit/predicate';
import {
    getAccountKey,
    listStoredKeys,
    readStoredValue,
    removeStoredValue,
    writeStoredValue,
} from '../device/accountStorage.js';
import localFiles from '../device/localFiles.js';
import operations from './operations.js';

// Not a zod schema, because this runs before the first paint and a browser loads zod after it.
function isSendable({ type, sequence, state, payload, files }) {
    return (
        Object.hasOwn(operations, type) &&
        Number.isInteger(sequence) &&
        ['pending', 'failed'].includes(state) &&
        isPlainObject(payload) &&
        files.every(({ name }) => typeof name === 'string')
    );
}

/** Returns null for an entry that is unreadable or of an unknown type. It stays in storage. */
function readEntry(key) {
    return readStoredValue(key)
        .then((entry) => (isSendable(entry) ? entry : null))
        .catch(() => null);
}

export default function createOutboxStorage(userId) {
    const keyPrefix = getAccountKey(userId, 'outbox:');

    async function load() {
        const keys = await listStoredKeys(keyPrefix).catch(() => []);
        const entries = await Promise.all(keys.map(readEntry));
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
