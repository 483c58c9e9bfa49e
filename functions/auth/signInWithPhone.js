/** Signs a phone account in with its password. An unknown number fails like a wrong password. */
import { passwordSignInSchema, WRONG_PASSWORD_MESSAGE } from '../domain/authSchemas.js';
import { HOUR_MS } from '../domain/time.js';
import UserError from '../domain/UserError.js';
import enforceRateLimit from '../runtime/enforceRateLimit.js';
import loadRecord from '../runtime/loadRecord.js';
import createSession from './createSession.js';
import findUserByAddress from './findUserByAddress.js';
import { hashSecret, PASSWORD_PARAMETERS, verifySecret } from './secretHashes.js';

const IP_LIMIT = { limit: 200, windowMs: HOUR_MS };
const ADDRESS_LIMIT = { limit: 10, windowMs: HOUR_MS };

async function verifyPassword(user, password) {
    // An unknown number costs the same read and hash, so timing does not reveal it.
    const stored = await loadRecord('passwords', user?.id ?? 'unknown');
    if (stored) return verifySecret(password, stored.hash);
    await hashSecret(password, PASSWORD_PARAMETERS);
    return false;
}

async function signInWithPhone({ address, password }, { ipAddress, now }) {
    await enforceRateLimit(`passwordsByIp:${ipAddress}`, IP_LIMIT, now);
    await enforceRateLimit(`passwordsPerHour:${address}`, ADDRESS_LIMIT, now);

    const user = await findUserByAddress(address);
    if (!(await verifyPassword(user, password))) {
        throw new UserError(WRONG_PASSWORD_MESSAGE, { code: 'permission-denied' });
    }
    return createSession(user.id);
}

export default { schema: passwordSignInSchema, access: 'public', handler: signInWithPhone };
