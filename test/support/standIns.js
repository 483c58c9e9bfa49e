/** Reads what the functions sent to the stand-ins. Every list is oldest first. */
import { getJson } from '../../dev/standIns/requestStandIns.js';

/** Resolves with [{ channel, to, subject, text }] for an email address or phone number. */
export const readOutbox = (to) => getJson('/outbox', { to });

/** Resolves with the payloads [{ kind, title, body, path }] pushed to `member`. */
export async function readNotifications(member) {
    const notifications = await getJson('/notifications', { userId: member.id });
    return notifications.map(({ payload }) => payload);
}

export const readCrashes = () => getJson('/crashes');
