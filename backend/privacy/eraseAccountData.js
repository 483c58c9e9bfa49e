/** Erases what this phone stores for an account: cache, outbox, drafts, files and health data. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';
import { getAccountKey, listStoredKeys } from '../device/accountStorage.js';
import eraseTemporaryFiles from '../device/eraseTemporaryFiles.js';
import localFiles from '../device/localFiles.js';
import draftStore from '../drafts/draftStore.js';
import eraseHealthData from '../health/eraseHealthData.js';

async function eraseStoredValues(userId) {
    await AsyncStorage.multiRemove(await listStoredKeys(getAccountKey(userId, '')));
}

async function eraseLocalFiles(userId) {
    const names = (await localFiles.listNames()).filter((name) => name.startsWith(`${userId}_`));
    await Promise.all(names.map(localFiles.remove));
}

export default async function eraseAccountData(userId) {
    if (draftStore.getState().userId === userId) draftStore.setState(draftStore.getInitialState());
    // One store's failure must not leave the others unerased.
    await Promise.allSettled([
        eraseHealthData(userId),
        eraseStoredValues(userId),
        eraseLocalFiles(userId),
        eraseTemporaryFiles(),
        Image.clearDiskCache(),
    ]);
}
