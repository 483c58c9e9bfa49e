/** Makes one attempt at an outbox entry: uploads its files, then runs its operation. */
import { withTimeout } from 'es-toolkit/promise';
import { MINUTE_MS } from '../../functions/domain/time.js';
import UserError from '../../functions/domain/UserError.js';
import { getFirebase } from '../services/registry.js';
import sessionStore from '../session/sessionStore.js';
import operations from './operations.js';
import uploadEntryFiles, { clearProgress } from './uploadEntryFiles.js';

const DEFAULT_TIMEOUT_MS = 30_000;
const DEFAULT_REFUSAL_MESSAGE = "You're not allowed to do that any more.";

async function assertSignedInAs(userId) {
    const { auth } = getFirebase();
    await auth.authStateReady();
    if (auth.currentUser?.uid !== userId)
        throw new Error('entry.userId is not the signed-in user.');
}

/** The rules give no reason for a denial, so a throttle is read from the User document. */
function describeThrottle() {
    const waitMs = (sessionStore.getState().user?.throttledUntil ?? 0) - Date.now();
    if (waitMs <= 0) return null;
    return `You're doing that too fast. Try again in ${Math.ceil(waitMs / MINUTE_MS)} min.`;
}

export default async function sendEntry(entry, { signal, saveChanges }) {
    const {
        send,
        timeoutMs = DEFAULT_TIMEOUT_MS,
        refusalMessage = DEFAULT_REFUSAL_MESSAGE,
    } = operations[entry.type];
    const attempt = new AbortController();
    try {
        await assertSignedInAs(entry.userId);
        const mediaIds = await uploadEntryFiles(entry, { signal, saveChanges });
        await assertSignedInAs(entry.userId);
        await withTimeout(
            () => send({ ...entry, mediaIds, saveChanges, signal: attempt.signal }),
            timeoutMs,
        );
    } catch (error) {
        const isDeniedByRules = error.code === 'permission-denied' && !(error instanceof UserError);
        if (!isDeniedByRules) throw error;
        throw new UserError(describeThrottle() ?? refusalMessage, { cause: error });
    } finally {
        attempt.abort();
        clearProgress(entry);
    }
}
