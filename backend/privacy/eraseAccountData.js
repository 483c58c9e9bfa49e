/** Erases what this phone stores for an account: cache, outbox, drafts, files and health data. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { without } from 'es-toolkit/array';
import { Image } from 'expo-image';
import { getAccountKey, listStoredKeys, removeStoredValue } from '../device/accountStorage.js';
import eraseTemporaryFiles from '../device/eraseTemporaryFiles.js';
import localFiles from '../device/localFiles.js';
import draftStore from '../drafts/draftStore.js';
import eraseHealthData from '../health/eraseHealthData.js';
import sessionStore from '../session/sessionStore.js';
import { getLookupTokenKey } from './lookupTokens.js';

async function eraseStoredValues(userId) {
    const keys = await listStoredKeys(getAccountKey(userId, ''));
    await AsyncStorage.multiRemove(without(keys, getLookupTokenKey(userId)));
}

async function eraseLocalFiles(userId) {
    const names = (await localFiles.listNames()).filter((name) => name.startsWith(`${userId}_`));
    await Promise.all(names.map(localFiles.remove));
}

/** All accounts share these, and another member can have a recording or an edit in them. */
async function eraseSharedCaches(userId) {
    const signedInUserId = sessionStore.getState().userId;
    if (signedInUserId && signedInUserId !== userId) return;
    await Promise.all([eraseTemporaryFiles(), Image.clearDiskCache()]);
}

export default async function eraseAccountData(userId) {
    if (draftStore.getState().userId === userId) draftStore.setState(draftStore.getInitialState());
    // One store's failure must not leave the others unerased.
    const results = await Promise.allSettled([
        eraseHealthData(userId),
        eraseStoredValues(userId),
        eraseLocalFiles(userId),
        eraseSharedCaches(userId),
    ]);
    // While the token is stored, the next check for deleted accounts repeats the erasure.
    if (results.every(({ status }) => status === 'fulfilled')) {
        await removeStoredValue(getLookupTokenKey(userId));
    }
}
