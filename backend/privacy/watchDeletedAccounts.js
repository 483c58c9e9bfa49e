/**
 * Checks for deleted accounts at launch, when a session ends and on reconnect. Firebase Auth ends
 * a session in the same way after a password change, which must keep the phone's data.
 */
import { onlineManager } from '@tanstack/react-query';
import { noop } from 'es-toolkit/function';
import sessionStore from '../session/sessionStore.js';
import eraseDeletedAccounts from './eraseDeletedAccounts.js';
import { saveLookupToken } from './lookupTokens.js';

function startCheck() {
    // A failed check is repeated at the next launch or reconnect.
    if (sessionStore.getState().isRestored) eraseDeletedAccounts().catch(noop);
}

export default function watchDeletedAccounts() {
    onlineManager.subscribe((isOnline) => isOnline && startCheck());
    sessionStore.subscribe(({ isRestored, user }, previous) => {
        const hasUserChanged = user?.id !== previous.user?.id;
        if (hasUserChanged && user) saveLookupToken(user).catch(noop);
        if (hasUserChanged || isRestored !== previous.isRestored) startCheck();
    });
}
