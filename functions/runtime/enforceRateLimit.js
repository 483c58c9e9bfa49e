/** Counts one use of `key` across all instances, and throws once the window's limit is reached. */
import { createHash } from 'node:crypto';
import { FORMAT_VERSION, toRecord } from '../domain/records.js';
import { MINUTE_MS } from '../domain/time.js';
import UserError from '../domain/UserError.js';
import { db } from './firebase.js';

export default async function enforceRateLimit(key, { limit, windowMs }, now) {
    const ref = db.collection('rateLimits').doc(createHash('sha256').update(key).digest('hex'));
    await db.runTransaction(async (transaction) => {
        const stored = toRecord(await transaction.get(ref));
        const usage = stored?.expiresAt > now ? stored : { count: 0, expiresAt: now + windowMs };
        if (usage.count >= limit) {
            const waitMin = Math.ceil((usage.expiresAt - now) / MINUTE_MS);
            throw new UserError(`Too many tries. Try again in ${waitMin} min.`, {
                code: 'resource-exhausted',
            });
        }
        transaction.set(ref, {
            v: FORMAT_VERSION,
            count: usage.count + 1,
            expiresAt: new Date(usage.expiresAt),
        });
    });
}
