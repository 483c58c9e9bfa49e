/** Pushes a notification to an active member's devices, unless they muted its kind. */
import * as logger from 'firebase-functions/logger';
import { isNotificationEnabled, NOTIFICATION_KINDS } from '../domain/notificationKinds.js';
import loadRecord from '../runtime/loadRecord.js';
import { queryPushTokens } from './pushTokens.js';

/** @param payload `{ kind, title, body, path }`, where `path` is the in-app link to open. */
export default async function sendPush(userId, payload, { services }) {
    if (!NOTIFICATION_KINDS.includes(payload.kind)) {
        throw new Error(`payload.kind "${payload.kind}" is not in NOTIFICATION_KINDS.`);
    }
    const user = await loadRecord('users', userId);
    if (user?.status !== 'active' || !isNotificationEnabled(user, payload.kind)) return;

    const { docs } = await queryPushTokens(userId).get();
    const tokens = docs.map((snapshot) => snapshot.get('token'));
    try {
        await services.notifier.send(userId, payload, tokens);
    } catch (error) {
        // Rethrowing would fail or retry the write that caused the push.
        logger.warn(`notifier.send failed for kind "${payload.kind}".`, error);
    }
}
