/** Turns one kind of push notification on or off, on all of the member's devices. */
import { arrayRemove, arrayUnion } from 'firebase/firestore';
import updateSettings from '../accounts/updateSettings.js';

export default function setNotificationEnabled(kind, isEnabled) {
    return updateSettings({
        mutedNotificationKinds: isEnabled ? arrayRemove(kind) : arrayUnion(kind),
    });
}
