/** Ends a member's sessions on every device, and stops pushes to those devices. */
import { queryPushTokens } from '../notifications/pushTokens.js';
import deleteByQuery from '../runtime/deleteByQuery.js';
import { auth, db } from '../runtime/firebase.js';
import getTokenTimeSec from './getTokenTimeSec.js';

/** ID tokens outlive revocation by up to an hour, so rules and callables check `minAuthTimeSec`. */
export default async function revokeSessions(userId, minAuthTimeSec = getTokenTimeSec()) {
    await auth.revokeRefreshTokens(userId);
    await db.doc(`users/${userId}`).update({ minAuthTimeSec });
    await deleteByQuery(queryPushTokens(userId));
}
