/** Removes an account's local files that nothing refers to, as after a kill while saving one. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getAccountKey, listStoredKeys } from './accountStorage.js';
import localFiles from './localFiles.js';

/** Call it before the account's screens open, so that no file is being saved. */
export default async function removeOrphanedFiles(userId) {
    const names = (await localFiles.listNames()).filter((name) => name.startsWith(`${userId}_`));
    if (names.length === 0) return;

    const keys = await listStoredKeys(getAccountKey(userId, ''));
    const values = await Promise.all(keys.map((key) => AsyncStorage.getItem(key)));
    const orphanedNames = names.filter((name) => !values.some((json) => json?.includes(name)));
    await Promise.all(orphanedNames.map(localFiles.remove));
}
