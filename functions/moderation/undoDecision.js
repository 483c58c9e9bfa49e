/**
 * Reverses a decision and returns its reports to the queue. `isRestored` is false if the member
 * has since edited or deleted the content, or deleted their account.
 */
import * as z from 'zod';
import { idSchema } from '../domain/commonSchemas.js';
import { MODERATION_RETENTION_MS } from '../domain/moderation.js';
import { toRecord } from '../domain/records.js';
import { HOUR_MS } from '../domain/time.js';
import UserError from '../domain/UserError.js';
import { db } from '../runtime/firebase.js';
import { canRevertChanges, revertChanges } from './documentChanges.js';
import isReviewableBy from './isReviewableBy.js';
import { getCaseRef, getDecisionRef, queryDecidedReports } from './moderationRefs.js';
import saveCase from './saveCase.js';
import syncTargetCopies from './syncTargetCopies.js';

async function revertDecision(transaction, decisionRef, { viewer, now }) {
    const decision = toRecord(await transaction.get(decisionRef));
    if (!isReviewableBy(decision, viewer)) {
        throw new UserError('This decision is no longer in the log.', { code: 'not-found' });
    }
    if (decision.isUndone) throw new UserError('This decision has already been undone.');

    const [caseSnapshot, user] = await transaction.getAll(
        getCaseRef(decision.caseId),
        db.doc(`users/${decision.targetUserId}`),
    );
    const reports = await transaction.get(queryDecidedReports(decision.id));
    const hasAccount = user.exists && user.get('status') !== 'deleted';
    const isRestored = hasAccount && (await canRevertChanges(transaction, decision.changes));

    if (isRestored) revertChanges(transaction, decision.changes);
    if (user.get('removalNotice.decisionId') === decision.id) {
        transaction.update(user.ref, { removalNotice: null });
    }
    reports.docs.forEach((report) => transaction.update(report.ref, { state: 'open' }));
    saveCase(transaction, caseSnapshot, reports.docs.map(toRecord));
    transaction.update(decisionRef, {
        isUndone: true,
        undoneById: viewer.id,
        undoneAt: new Date(now),
        changes: [],
        bannedAddressHash: null,
        expiresAt: new Date(now + MODERATION_RETENTION_MS),
    });
    return { decision, isRestored };
}

async function undoDecision({ decisionId }, context) {
    const { decision, isRestored } = await db.runTransaction((transaction) =>
        revertDecision(transaction, getDecisionRef(decisionId), context),
    );
    await syncTargetCopies(decision, context);
    return { isRestored };
}

export default {
    schema: z.object({ decisionId: idSchema }),
    access: 'moderator',
    rateLimit: { limit: 600, windowMs: HOUR_MS },
    handler: undoDecision,
};
