/** Asks the server to mail or text a code. `purpose` is signUp, signIn, reset or confirm. */
import callAction from '../firebase/callAction.js';

export default function sendCode({ address, purpose }) {
    return callAction('auth', 'sendCode', { address, purpose });
}
