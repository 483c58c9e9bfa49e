/** Salted scrypt hashes of passwords and codes. A stored hash carries its own parameters. */
import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

export const PASSWORD_PARAMETERS = { cost: 2 ** 14, blockSize: 8, parallelization: 5 };
export const CODE_PARAMETERS = { ...PASSWORD_PARAMETERS, parallelization: 1 };

const SALT_BYTES = 16;
const KEY_BYTES = 32;

function deriveKey(secret, salt, parameters) {
    return promisify(scrypt)(secret.normalize('NFKC'), salt, KEY_BYTES, parameters);
}

export async function hashSecret(secret, parameters) {
    const salt = randomBytes(SALT_BYTES).toString('base64');
    const key = await deriveKey(secret, salt, parameters);
    return { salt, key: key.toString('base64'), parameters };
}

export async function verifySecret(secret, { salt, key, parameters }) {
    return timingSafeEqual(await deriveKey(secret, salt, parameters), Buffer.from(key, 'base64'));
}
