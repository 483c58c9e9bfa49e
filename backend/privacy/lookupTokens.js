/** Stores each account's `lookupToken` beside its data, where it outlives the session. */
import {
    getAccountKey,
    listStoredKeys,
    readStoredValue,
    writeStoredValue,
} from '../device/accountStorage.js';

const STORAGE_NAME = 'lookupToken';

export function getLookupTokenKey(userId) {
    return getAccountKey(userId, STORAGE_NAME);
}

export function saveLookupToken({ id: userId, lookupToken }) {
    return writeStoredValue(getLookupTokenKey(userId), { userId, lookupToken });
}

/** Resolves with `[{ userId, lookupToken }]`. */
export async function listLookupTokens() {
    const keys = (await listStoredKeys('')).filter((key) => key.endsWith(`:${STORAGE_NAME}`));
    const accounts = await Promise.all(keys.map(readStoredValue));
    return accounts.filter((account) => account?.lookupToken);
}
