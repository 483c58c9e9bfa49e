/** The AsyncStorage keys of an account's health data. */
import { getAccountKey, listStoredKeys } from '../../device/accountStorage.js';

export function getSettingsKey(userId) {
    return getAccountKey(userId, 'health:settings');
}

export function getMonthKey(userId, month) {
    return getAccountKey(userId, `health:month:${month}`);
}

export async function listStoredMonths(userId) {
    const prefix = getMonthKey(userId, '');
    return (await listStoredKeys(prefix)).map((key) => key.slice(prefix.length));
}
