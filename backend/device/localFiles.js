/** Keeps copies of picked files across restarts, under names that start with the account's id. */
import { Directory, File, Paths } from 'expo-file-system';
import * as indexedDb from 'idb-keyval';
import { Platform } from 'react-native';
import uuid from 'react-native-uuid';

const DIRECTORY_NAME = 'pending-media';

// Names are stored instead of URIs because iOS moves the document directory on each update.
const getFile = (name) => new File(Paths.document, DIRECTORY_NAME, name);

function openDirectory() {
    const directory = new Directory(Paths.document, DIRECTORY_NAME);
    directory.create({ idempotent: true });
    return directory;
}

const phoneFiles = {
    async save(userId, uri) {
        const source = new File(uri);
        const name = `${userId}_${uuid.v4()}${source.extension}`;
        await source.copy(new File(openDirectory(), name));
        return name;
    },
    getUri: async (name) => (getFile(name).exists ? getFile(name).uri : null),
    listNames: async () =>
        openDirectory()
            .list()
            .map((file) => file.name),
    async remove(name) {
        if (getFile(name).exists) getFile(name).delete();
    },
};

const objectUrls = new Map();

const browserFiles = {
    async save(userId, uri) {
        const name = `${userId}_${uuid.v4()}`;
        await indexedDb.set(name, await (await fetch(uri)).blob());
        return name;
    },
    async getUri(name) {
        const blob = await indexedDb.get(name);
        if (blob && !objectUrls.has(name)) objectUrls.set(name, URL.createObjectURL(blob));
        return objectUrls.get(name) ?? null;
    },
    listNames: () => indexedDb.keys(),
    async remove(name) {
        URL.revokeObjectURL(objectUrls.get(name));
        objectUrls.delete(name);
        await indexedDb.del(name);
    },
};

export default Platform.OS === 'web' ? browserFiles : phoneFiles;
