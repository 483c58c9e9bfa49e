/** Verifies a code and deletes it. Throws if it is wrong, expired, used or out of attempts. */
import { toRecord } from '../domain/records.js';
import UserError from '../domain/UserError.js';
import { db } from '../runtime/firebase.js';
import getCodeRef from './getCodeRef.js';
import { verifySecret } from './secretHashes.js';

const MAX_ATTEMPTS = 5;
const WRONG_MESSAGE = "That code isn't right. Check it and try again.";
const EXPIRED_MESSAGE = 'That code has expired or was already used. Send a new one.';
const LOCKED_MESSAGE = 'Too many wrong tries. Send a new code.';

function createCodeError(message) {
    return new UserError(message, { code: 'permission-denied', field: 'code' });
}

/** The attempt is counted before the comparison, so parallel guesses share the limit. */
function countAttempt(ref, now) {
    return db.runTransaction(async (transaction) => {
        const stored = toRecord(await transaction.get(ref));
        if (!stored || stored.expiresAt <= now) throw createCodeError(EXPIRED_MESSAGE);
        if (stored.attemptCount >= MAX_ATTEMPTS) throw createCodeError(LOCKED_MESSAGE);
        transaction.update(ref, { attemptCount: stored.attemptCount + 1 });
        return stored;
    });
}

export default async function consumeCode({ address, purpose, code }, { now }) {
    const ref = getCodeRef({ address, purpose });
    const { hash } = await countAttempt(ref, now);
    if (!(await verifySecret(code, hash))) throw createCodeError(WRONG_MESSAGE);

    await db.runTransaction(async (transaction) => {
        const current = await transaction.get(ref);
        if (current.get('hash.key') !== hash.key) throw createCodeError(EXPIRED_MESSAGE);
        transaction.delete(ref);
    });
}
