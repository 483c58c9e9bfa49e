/** Shows notifications in the phone's notification tray. A browser has only the in-app badges. */
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

let notificationsPromise;

async function configureNotifications() {
    const Notifications = await import('expo-notifications');
    Notifications.setNotificationHandler({
        handleNotification: async () => ({ shouldShowBanner: true, shouldShowList: true }),
    });
    Notifications.addNotificationResponseReceivedListener(({ notification }) =>
        Linking.openURL(Linking.createURL(notification.request.content.data.path)),
    );
    return Notifications;
}

function loadNotifications() {
    notificationsPromise ??= configureNotifications();
    return notificationsPromise;
}

export async function requestNotificationPermission() {
    if (Platform.OS === 'web') {
        return true;
    }
    const Notifications = await loadNotifications();
    return (await Notifications.requestPermissionsAsync()).granted;
}

export async function showSystemNotification({ title, body, path }) {
    if (Platform.OS === 'web') {
        return;
    }
    const Notifications = await loadNotifications();
    await Notifications.scheduleNotificationAsync({
        content: { title, body, data: { path } },
        trigger: null,
    });
}
