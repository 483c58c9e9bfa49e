/** Stops a banned member from freeing their address for a new account by deleting the old one. */
import { hash } from 'node:crypto';
import { MODERATION_RETENTION_MS } from '../domain/moderation.js';
import UserError from '../domain/UserError.js';
import { db } from '../runtime/firebase.js';
import { getDecisionRef } from './moderationRefs.js';

const hashAddress = (address) => hash('sha256', `bannedAddress:${address}`);

/** In a transaction: stores the hash on the ban's decision, and starts its retention period. */
export function retainBannedAddress(transaction, { address, ban }, now) {
    transaction.update(getDecisionRef(ban.decisionId), {
        bannedAddressHash: hashAddress(address),
        expiresAt: new Date(now + MODERATION_RETENTION_MS),
    });
}

export async function rejectBannedAddress(address) {
    const { empty } = await db
        .collection('moderationDecisions')
        .where('bannedAddressHash', '==', hashAddress(address))
        .select()
        .limit(1)
        .get();
    if (!empty) {
        throw new UserError("This email or phone number can't be used. Contact support.", {
            code: 'permission-denied',
        });
    }
}
