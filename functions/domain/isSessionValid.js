/**
 * Whether an ID token's `claims` may act for `user`. firestore.rules states the same check.
 * It rejects sessions older than the last password change, and credentials that a client linked
 * to the account through the Auth SDK.
 */
import getAuthTimeSec from './getAuthTimeSec.js';

export default function isSessionValid(user, claims) {
    const provider = claims.firebase.sign_in_provider;
    const hasKnownCredential =
        provider === 'custom' || (provider === 'password' && claims.email === user.address);
    return hasKnownCredential && getAuthTimeSec(claims) >= (user.minAuthTimeSec ?? 0);
}
