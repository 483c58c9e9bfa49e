/** Signs out. The session's listeners then erase the account's cache and drop the push token. */
import { getFirebase } from '../services/registry.js';

export default function signOut() {
    return getFirebase().auth.signOut();
}
