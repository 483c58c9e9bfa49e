/**
 * An app Notifier that records notifications in memory and fires the handlers. It receives the
 * functions' notifications by polling the stand-in server for this device's token.
 */
import AsyncStorage from '@react-native-async-storage/async-storage';
import uuid from 'react-native-uuid';
import { requestNotificationPermission, showSystemNotification } from './systemNotifications.js';

const TOKEN_KEY = 'localNotifier/token';
const POLL_INTERVAL_MS = 2000;

export default function createLocalNotifier({ standInsUrl }) {
    const notifications = [];
    const handlers = new Set();
    let pollTimer;

    async function register() {
        if (!(await requestNotificationPermission())) {
            return null;
        }
        const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? uuid.v4();
        await AsyncStorage.setItem(TOKEN_KEY, token);
        return token;
    }

    async function send(userId, payload) {
        notifications.push({ userId, payload });
        handlers.forEach((handler) => handler(payload));
        await showSystemNotification(payload);
    }

    async function pollServer() {
        const token = await AsyncStorage.getItem(TOKEN_KEY);
        if (!token) {
            return;
        }
        // While the device is offline, the server keeps its notifications for a later poll.
        const deliveries = await fetch(`${standInsUrl}/deliveries/${token}`, { method: 'POST' })
            .then((response) => response.json())
            .catch(() => []);
        await Promise.all(deliveries.map(({ userId, payload }) => send(userId, payload)));
    }

    function onReceive(handler) {
        if (handlers.size === 0) {
            pollTimer = setInterval(pollServer, POLL_INTERVAL_MS);
        }
        handlers.add(handler);
        return () => {
            handlers.delete(handler);
            if (handlers.size === 0) {
                clearInterval(pollTimer);
            }
        };
    }

    return { register, send, onReceive, notifications };
}
