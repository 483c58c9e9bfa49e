/**
 * Returns when the holder of an ID token proved who they are. A custom token can be exchanged
 * for an hour, with a new auth_time each time, so it carries its own `verifiedAtSec` claim.
 */
export default function getAuthTimeSec(claims) {
    return claims.verifiedAtSec ?? claims.auth_time;
}
