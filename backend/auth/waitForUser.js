/** Resolves once the session's User document satisfies `predicate`, so a form stays busy until then. */
import { withTimeout } from 'es-toolkit/promise';
import sessionStore from '../session/sessionStore.js';

const TIMEOUT_MS = 30_000;

export default async function waitForUser(predicate = () => true) {
    const isReady = ({ user }) => user !== null && predicate(user);
    if (isReady(sessionStore.getState())) return;

    let unsubscribe;
    const ready = new Promise((resolve) => {
        unsubscribe = sessionStore.subscribe((session) => isReady(session) && resolve());
    });
    await withTimeout(() => ready, TIMEOUT_MS).finally(unsubscribe);
}
