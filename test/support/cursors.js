/** Builds a cursor token as the server would, so that a test can start a list at any position. */
import { encryptToken } from '../../functions/runtime/tokens.js';
import { readDocument } from './admin.js';

export async function encryptCursor(member, cursor) {
    const { cursorKey } = await readDocument(`relations/${member.id}`);
    return encryptToken(cursor, cursorKey);
}
