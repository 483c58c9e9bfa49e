/** In a transaction: lists the document changes that ban a member. It only reads. */
import UserError from '../domain/UserError.js';
import { db } from '../runtime/firebase.js';
import { planChange } from './documentChanges.js';

/** @param user The snapshot of the member's User document. */
export default async function planBan(transaction, { user, reason, decisionRef }) {
    if (user.get('status') !== 'active') {
        throw new UserError('This account is already banned or deleted.');
    }
    if (user.get('type') === 'moderator') {
        throw new UserError("A moderator can't be banned until the operator revokes their role.");
    }
    const profile = await transaction.get(db.doc(`profiles/${user.id}`));
    return [
        ...planChange(user, { status: 'banned', ban: { reason, decisionId: decisionRef.id } }),
        ...planChange(profile, { status: 'banned' }),
    ];
}
