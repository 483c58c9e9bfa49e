/** Dismisses a case, removes its target or bans its member, and logs that, in one transaction. */
import { randomUUID } from 'node:crypto';
import { pick } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import * as z from 'zod';
import { idSchema } from '../domain/commonSchemas.js';
import { MODERATION_RETENTION_MS } from '../domain/moderation.js';
import { FORMAT_VERSION, toRecord } from '../domain/records.js';
import { reportFormSchema } from '../domain/reportSchemas.js';
import { HOUR_MS } from '../domain/time.js';
import UserError from '../domain/UserError.js';
import { db } from '../runtime/firebase.js';
import { applyChanges } from './documentChanges.js';
import isReviewableBy from './isReviewableBy.js';
import { getCaseRef, getDecisionRef, queryOpenReports } from './moderationRefs.js';
import planBan from './planBan.js';
import planRemoval from './planRemoval.js';
import syncTargetCopies from './syncTargetCopies.js';

const PLANNERS = { dismiss: () => [], remove: planRemoval, ban: planBan };

const schema = z.object({
    caseId: idSchema,
    action: z.enum(Object.keys(PLANNERS)),
    reason: reportFormSchema.shape.reason,
    /** How many reports the moderator was shown. */
    reportCount: z.int().min(1),
});

async function requireOpenCase(transaction, { caseId, action, reportCount }, viewer) {
    const openCase = toRecord(await transaction.get(getCaseRef(caseId)));
    if (!isReviewableBy(openCase, viewer)) {
        throw new UserError('These reports have already been handled.', { code: 'not-found' });
    }
    if (action === 'dismiss' && openCase.reportCount > reportCount) {
        throw new UserError('New reports have come in. Read them first.');
    }
    return openCase;
}

/** A notice about a message would identify its reporter: the other member of the chat. */
function isDisclosedToMember(action, { targetType }, changes) {
    return changes.length > 0 && (action === 'ban' || targetType !== 'message');
}

async function saveDecision(transaction, input, { viewer, now }) {
    const { caseId, action, reason } = input;
    const decisionRef = getDecisionRef(randomUUID());
    const openCase = await requireOpenCase(transaction, input, viewer);
    const user = await transaction.get(db.doc(`users/${openCase.targetUserId}`));
    const reports = await transaction.get(queryOpenReports(caseId).select());
    const plan = { openCase, user, reason, decisionRef, now };
    const changes = await PLANNERS[action](transaction, plan);
    const decision = {
        ...pick(openCase, ['targetType', 'targetId', 'targetUserId', 'reportCount']),
        v: FORMAT_VERSION,
        caseId,
        action,
        reason,
        changes,
        moderatorId: viewer.id,
        isDisclosed: isDisclosedToMember(action, openCase, changes),
        isUndone: false,
        createdAt: new Date(now),
        // A ban must stay reversible for as long as it stands.
        expiresAt: action === 'ban' ? null : new Date(now + MODERATION_RETENTION_MS),
    };

    transaction.create(decisionRef, decision);
    transaction.delete(getCaseRef(caseId));
    applyChanges(transaction, changes);
    for (const report of reports.docs) {
        transaction.update(report.ref, {
            state: action === 'dismiss' ? 'dismissed' : 'actioned',
            decisionIds: FieldValue.arrayUnion(decisionRef.id),
        });
    }
    if (action === 'remove' && decision.isDisclosed && user.exists) {
        const { targetType } = openCase;
        transaction.update(user.ref, {
            removalNotice: { targetType, reason, decisionId: decisionRef.id },
        });
    }
    return { ...decision, id: decisionRef.id };
}

async function decideCase(input, context) {
    const decision = await db.runTransaction((transaction) =>
        saveDecision(transaction, input, context),
    );
    await syncTargetCopies(decision, context);
    return { decisionId: decision.id };
}

export default {
    schema,
    access: 'moderator',
    rateLimit: { limit: 600, windowMs: HOUR_MS },
    handler: decideCase,
};
