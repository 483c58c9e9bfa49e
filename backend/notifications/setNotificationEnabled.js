/** Turns one kind of push notification on or off, on all of the member's devices. */
import updateSettings from '../accounts/updateSettings.js';
import loadFirestore from '../firebase/loadFirestore.js';

export default async function setNotificationEnabled(kind, isEnabled) {
    const { arrayRemove, arrayUnion } = (await loadFirestore()).lite;
    await updateSettings({
        mutedNotificationKinds: isEnabled ? arrayRemove(kind) : arrayUnion(kind),
    });
}
