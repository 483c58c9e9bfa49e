/** Proves the signed-in member's own address with a code, which also renews their sign-in. */
import requestSession from './requestSession.js';

export default function confirmAddress(code) {
    return requestSession('confirmAddress', { code });
}
