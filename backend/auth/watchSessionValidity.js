/** Signs this device out once its User document shows that the server no longer accepts it. */
import { noop } from 'es-toolkit/function';
import isSessionValid from '../../functions/domain/isSessionValid.js';
import { getFirebase } from '../services/registry.js';
import sessionStore from '../session/sessionStore.js';
import signOut from './signOut.js';

async function signOutIfInvalid(user) {
    const { auth } = getFirebase();
    await auth.authStateReady();
    if (auth.currentUser?.uid !== user.id) return;
    const { claims } = await auth.currentUser.getIdTokenResult();
    if (user.status === 'deleted' || !isSessionValid(user, claims)) await signOut();
}

export default function watchSessionValidity() {
    return sessionStore.subscribe(({ user }) => {
        // Offline, an expired token cannot be refreshed. The next server snapshot checks again.
        if (user) signOutIfInvalid(user).catch(noop);
    });
}
