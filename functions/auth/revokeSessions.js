/** Ends a member's sessions on every device, and stops pushes to those devices. */
import { SECOND_MS } from '../domain/time.js';
import { queryPushTokens } from '../notifications/pushTokens.js';
import deleteByQuery from '../runtime/deleteByQuery.js';
import { auth, db } from '../runtime/firebase.js';

/** Reads the time from Auth, whose clock also sets each token's auth_time. */
async function loadRevocationTimeSec(userId) {
    const { tokensValidAfterTime } = await auth.getUser(userId);
    return Date.parse(tokensValidAfterTime) / SECOND_MS;
}

/** @param keptAuthTimeSec The auth_time of an ID token that stays valid until it expires. */
export default async function revokeSessions(userId, { keptAuthTimeSec } = {}) {
    await auth.revokeRefreshTokens(userId);
    // ID tokens outlive revocation by up to an hour, so rules and callables check this field.
    const minAuthTimeSec = keptAuthTimeSec ?? (await loadRevocationTimeSec(userId));
    await db.doc(`users/${userId}`).update({ minAuthTimeSec });
    await deleteByQuery(queryPushTokens(userId));
}
