/** Reads and writes one month of an account's entries. Callers write inside runHealthWrite. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { parseMonth, serializeMonth } from './monthFormat.js';
import { getMonthKey } from './storageKeys.js';

/** Returns `{ month, entries, isReadable }` and never rejects. */
export async function readMonth(userId, month) {
    try {
        const text = await AsyncStorage.getItem(getMonthKey(userId, month));
        return { month, entries: text === null ? [] : parseMonth(text), isReadable: true };
    } catch {
        // The error is dropped because parse errors quote the stored values.
        return { month, entries: [], isReadable: false };
    }
}

export function writeMonth(userId, month, entries) {
    const key = getMonthKey(userId, month);
    return entries.length === 0
        ? AsyncStorage.removeItem(key)
        : AsyncStorage.setItem(key, serializeMonth(entries));
}
