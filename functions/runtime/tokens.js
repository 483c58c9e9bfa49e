/**
 * Encrypts page cursors and dating card ids with a server-only key that is unique to each member.
 * AES key wrap (RFC 5649) is authenticated and deterministic: a token cannot be forged or used by
 * another member, and a value keeps the same token for one member.
 */
import { Buffer } from 'node:buffer';
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const ALGORITHM = 'id-aes256-wrap-pad';
const KEY_BYTES = 32;
const RFC_5649_INITIAL_VALUE = Buffer.from('a65959a6', 'hex');

export function createTokenKey() {
    return randomBytes(KEY_BYTES).toString('hex');
}

export function encryptToken(value, tokenKey) {
    const cipher = createCipheriv(ALGORITHM, Buffer.from(tokenKey, 'hex'), RFC_5649_INITIAL_VALUE);
    return Buffer.concat([cipher.update(JSON.stringify(value)), cipher.final()]).toString('hex');
}

/** Returns null if `token` was not encrypted with `tokenKey`. */
export function decryptToken(token, tokenKey) {
    const key = Buffer.from(tokenKey, 'hex');
    const decipher = createDecipheriv(ALGORITHM, key, RFC_5649_INITIAL_VALUE);
    try {
        return JSON.parse(Buffer.concat([decipher.update(token, 'hex'), decipher.final()]));
    } catch {
        return null;
    }
}
