/** Shows notifications in the phone's notification tray. A browser has only the in-app badges. */
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

const HAS_NOTIFICATION_TRAY = Platform.OS !== 'web';
// Expo removes this `require` from a web export.
const Notifications = Platform.OS === 'web' ? null : require('expo-notifications');

if (HAS_NOTIFICATION_TRAY) {
    Notifications.setNotificationHandler({
        // The open app shows its own banner.
        handleNotification: async () => ({ shouldShowBanner: false, shouldShowList: true }),
    });
    Notifications.addNotificationResponseReceivedListener(({ notification }) =>
        Linking.openURL(Linking.createURL(notification.request.content.data.path)),
    );
}

export async function requestNotificationPermission() {
    return !HAS_NOTIFICATION_TRAY || (await Notifications.requestPermissionsAsync()).granted;
}

export async function showSystemNotification({ title, body, path }) {
    if (!HAS_NOTIFICATION_TRAY) return;
    await Notifications.scheduleNotificationAsync({
        content: { title, body, data: { path } },
        trigger: null,
    });
}
