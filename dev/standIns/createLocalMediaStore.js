/** An app MediaStore that copies files into the document directory. Only this phone sees them. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';
import uuid from 'react-native-uuid';

const getOwnerKey = (id) => `localMediaStore/${id}/ownerId`;

/** Returns the id that was first reserved for `idempotencyKey`, which is `newId` on the first call. */
async function reserveId(newId, ownerId, idempotencyKey = newId) {
    const storageKey = `localMediaStore/${ownerId}/${idempotencyKey}/id`;
    const id = (await AsyncStorage.getItem(storageKey)) ?? newId;
    await AsyncStorage.setItem(storageKey, id);
    return id;
}

export default function createLocalMediaStore({ auth }) {
    const directory = new Directory(Paths.document, 'media');

    // An id is `<uuid>_<extension>`, because native players select a decoder by file extension.
    const getFile = (id) => new File(directory, id.replace('_', '.'));
    const getUrl = (id) => getFile(id).uri;

    async function upload(localUri, kind, { idempotencyKey, onProgress, signal } = {}) {
        if (signal?.aborted) {
            throw new Error(`Upload of ${kind} ${localUri} was aborted.`);
        }
        const ownerId = auth.currentUser.uid;
        const source = new File(localUri);
        const newId = uuid.v4() + source.extension.replace('.', '_');
        const id = await reserveId(newId, ownerId, idempotencyKey);
        directory.create({ idempotent: true });
        if (!getFile(id).exists) await source.copy(getFile(id));
        await AsyncStorage.setItem(getOwnerKey(id), ownerId);
        onProgress?.(1);
        return { id, url: getUrl(id) };
    }

    async function remove(id) {
        const ownerId = await AsyncStorage.getItem(getOwnerKey(id));
        if (ownerId === null) {
            return;
        }
        if (ownerId !== auth.currentUser.uid) {
            throw new Error(`Media ${id} belongs to another user.`);
        }
        getFile(id).delete();
        await AsyncStorage.removeItem(getOwnerKey(id));
    }

    return { upload, remove, getUrl };
}
