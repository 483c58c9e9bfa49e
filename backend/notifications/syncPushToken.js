/** Registers this device's push token for an active member, and drops it in any other state. */
import { Mutex } from 'es-toolkit/promise';
import { readStoredValue, writeStoredValue } from '../device/accountStorage.js';
import callAction from '../firebase/callAction.js';
import { getService } from '../services/registry.js';
import sessionStore from '../session/sessionStore.js';

const TOKEN_KEY = 'pushToken';

// One account's removal must not overtake the next account's registration of the same token.
const mutex = new Mutex();

/** Resolves with whether this device now receives pushes. */
export default async function syncPushToken() {
    await mutex.acquire();
    try {
        const isActive = sessionStore.getState().user?.status === 'active';
        const token = isActive ? await getService('notifier').register() : null;
        const previousToken = await readStoredValue(TOKEN_KEY);
        if (previousToken && previousToken !== token) {
            await callAction('accounts', 'removePushToken', { token: previousToken });
        }
        await writeStoredValue(TOKEN_KEY, token);
        if (token) await callAction('accounts', 'addPushToken', { token });
        return token !== null;
    } finally {
        mutex.release();
    }
}
