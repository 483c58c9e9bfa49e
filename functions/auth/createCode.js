/** Creates a random code and stores its hash, replacing the previous code. Returns the code. */
import { randomInt } from 'node:crypto';
import { CODE_LENGTH, CODE_LIFETIME_MIN } from '../domain/authSchemas.js';
import { FORMAT_VERSION } from '../domain/records.js';
import { MINUTE_MS } from '../domain/time.js';
import getCodeRef from './getCodeRef.js';
import { CODE_PARAMETERS, hashSecret } from './secretHashes.js';

export default async function createCode({ address, purpose }, { now }) {
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    await getCodeRef({ address, purpose }).set({
        v: FORMAT_VERSION,
        hash: await hashSecret(code, CODE_PARAMETERS),
        attemptCount: 0,
        expiresAt: new Date(now + CODE_LIFETIME_MIN * MINUTE_MS),
    });
    return code;
}
