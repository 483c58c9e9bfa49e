/** The AsyncStorage keys of an account's health data. */
import AsyncStorage from '@react-native-async-storage/async-storage';

function getPrefix(userId) {
    return `health/${userId}/`;
}

export function getSettingsKey(userId) {
    return `${getPrefix(userId)}settings`;
}

export function getMonthKey(userId, month) {
    return `${getPrefix(userId)}${month}`;
}

export async function listStoredMonths(userId) {
    const prefix = getPrefix(userId);
    const keys = await AsyncStorage.getAllKeys();
    return keys
        .filter((key) => key.startsWith(prefix) && key !== getSettingsKey(userId))
        .map((key) => key.slice(prefix.length));
}
