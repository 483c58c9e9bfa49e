/**
 * A cursor names the last document that was read, which can be one that the caller may not see.
 * It therefore leaves the server only as a token, encrypted with the caller's `cursorKey`.
 */
import UserError from '../domain/UserError.js';
import { decryptToken, encryptToken } from './tokens.js';

export function decryptInputCursor(input, viewer) {
    if (!input.cursor) return input;
    const cursor = viewer?.cursorKey && decryptToken(input.cursor, viewer.cursorKey);
    if (!cursor) {
        throw new UserError('This list is out of date. Refresh it.', { code: 'invalid-argument' });
    }
    return { ...input, cursor };
}

export function encryptReplyCursor(reply, viewer) {
    if (!reply?.nextCursor) return reply;
    return { ...reply, nextCursor: encryptToken(reply.nextCursor, viewer.cursorKey) };
}
