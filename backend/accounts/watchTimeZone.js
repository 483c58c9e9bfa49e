/** Stores the device's time zone on the User document at sign-in and when the app is reopened. */
import { focusManager } from '@tanstack/react-query';
import { noop } from 'es-toolkit/function';
import sessionStore from '../session/sessionStore.js';
import updateSettings from './updateSettings.js';

function syncTimeZone() {
    const { user } = sessionStore.getState();
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    // A failed write is repeated the next time the app comes to the foreground.
    if (user?.status === 'active' && user.timeZone !== timeZone) {
        updateSettings({ timeZone }).catch(noop);
    }
}

export default function watchTimeZone() {
    focusManager.subscribe((isFocused) => isFocused && syncTimeZone());
    // Syncing on every snapshot would make two devices in different zones overwrite each other.
    sessionStore.subscribe((session, previous) => {
        if (session.user?.status !== previous.user?.status) syncTimeZone();
    });
}
