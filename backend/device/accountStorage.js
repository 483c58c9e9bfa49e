/** Versioned JSON in AsyncStorage, under keys that belong to one account. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { FORMAT_VERSION } from '../../functions/domain/records.js';

export function getAccountKey(userId, name) {
    return `account:${userId}:${name}`;
}

export async function listStoredKeys(prefix) {
    return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** Returns null for a missing or corrupt value, so that one bad key does not block the others. */
export async function readStoredValue(key) {
    const json = await AsyncStorage.getItem(key);
    try {
        return JSON.parse(json)?.value ?? null;
    } catch {
        return null;
    }
}

export function writeStoredValue(key, value) {
    return AsyncStorage.setItem(key, JSON.stringify({ v: FORMAT_VERSION, value }));
}

export function removeStoredValue(key) {
    return AsyncStorage.removeItem(key);
}
