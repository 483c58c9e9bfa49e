/** Stops pushes to a device. Public, because a device calls it after its session has ended. */
import { getPushTokenRef, pushTokenSchema } from './pushTokens.js';

async function removePushToken({ token }) {
    await getPushTokenRef(token).delete();
}

export default { schema: pushTokenSchema, access: 'public', handler: removePushToken };
