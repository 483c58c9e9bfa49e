/** Keeps the first page of the most recently fetched queries in AsyncStorage. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { noop } from 'es-toolkit/function';
import { FORMAT_VERSION } from '../../functions/domain/records.js';
import { getAccountKey } from '../device/accountStorage.js';
import queryClient, { CACHE_MAX_AGE_MS } from './queryClient.js';
import serializeCache from './serializeCache.js';

/** A failed refresh keeps its last data, so the query's status is not part of the test. */
function shouldPersistQuery({ state, meta }) {
    return state.data !== undefined && meta?.persist !== false;
}

/** Restores the account's cache. `erase` stops saving and removes it from memory and storage. */
export default function persistCache(userId) {
    let isErased = false;
    const persister = createAsyncStoragePersister({
        key: getAccountKey(userId, 'cache'),
        serialize: serializeCache,
        storage: {
            getItem: (key) => AsyncStorage.getItem(key),
            removeItem: (key) => AsyncStorage.removeItem(key),
            // A throttled save can fire after sign-out.
            setItem: (key, value) => (isErased ? null : AsyncStorage.setItem(key, value)),
        },
    });
    const [unsubscribe, restoring] = persistQueryClient({
        queryClient,
        persister,
        maxAge: CACHE_MAX_AGE_MS,
        buster: String(FORMAT_VERSION),
        dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
    });
    return {
        // The library deletes a corrupt cache, then rejects.
        restored: restoring.catch(noop),
        async erase() {
            isErased = true;
            unsubscribe();
            queryClient.clear();
            await persister.removeClient();
        },
    };
}
