/** Calls `onNotification` with each push that arrives while the app is open. Returns the unsubscribe. */
import { getService } from '../services/registry.js';

export default function watchNotifications(onNotification) {
    return getService('notifier').onReceive(onNotification);
}
