/** Syncs the push token at launch, sign-in and sign-out, and again on reconnect after a failure. */
import { focusManager, onlineManager } from '@tanstack/react-query';
import sessionStore from '../session/sessionStore.js';
import syncPushToken from './syncPushToken.js';

export default function watchPushToken() {
    let hasFailed = false;

    function startSync() {
        hasFailed = false;
        syncPushToken().catch(() => {
            hasFailed = true;
        });
    }

    function retrySync(isAvailable) {
        if (isAvailable && hasFailed) startSync();
    }

    onlineManager.subscribe(retrySync);
    focusManager.subscribe(retrySync);
    sessionStore.subscribe((session, previous) => {
        const hasLaunched = session.isRestored && !previous.isRestored;
        if (hasLaunched || session.user?.status !== previous.user?.status) startSync();
    });
}
