/** Erases all of an account's health entries and settings from this phone. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import runHealthWrite from './storage/runHealthWrite.js';
import { getMonthKey, getSettingsKey, listStoredMonths } from './storage/storageKeys.js';

export default function eraseHealthData(userId) {
    return runHealthWrite(async () => {
        const months = await listStoredMonths(userId);
        const monthKeys = months.map((month) => getMonthKey(userId, month));
        await AsyncStorage.multiRemove([getSettingsKey(userId), ...monthKeys]);
    });
}
