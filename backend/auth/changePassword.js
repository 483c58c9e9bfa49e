/** Changes the password after a recent sign-in. Only this device stays signed in. */
import { noop } from 'es-toolkit/function';
import syncPushToken from '../notifications/syncPushToken.js';
import requestSession from './requestSession.js';

export default async function changePassword(password) {
    await requestSession('changePassword', { password });
    // The server dropped every device's push token. A failure here is repaired at the next launch.
    syncPushToken().catch(noop);
}
