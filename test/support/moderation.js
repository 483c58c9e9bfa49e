/** Reports targets and decides cases, as the app does. */
import { joinIds } from '../../functions/domain/records.js';

/** Resolves with the case's id. A dating card's case is named by its member, not by `targetId`. */
export async function reportTarget(reporter, targetType, targetId, fields) {
    await reporter.call('moderation', 'submitReport', {
        targetType,
        targetId,
        reason: 'spam',
        ...fields,
    });
    return joinIds(targetType, targetId);
}

export function getCase(moderator, caseId) {
    return moderator.call('moderation', 'getReview', { kind: 'case', id: caseId });
}

/** Resolves with the cases of every page. */
export async function listCases(moderator, cursor = null) {
    const { items, nextCursor } = await moderator.call('moderation', 'listCases', { cursor });
    return nextCursor ? [...items, ...(await listCases(moderator, nextCursor))] : items;
}

/** Resolves with the decision's id. */
export async function decideCase(moderator, caseId, action, fields) {
    const input = { caseId, action, reason: 'spam', reportCount: 1, ...fields };
    return (await moderator.call('moderation', 'decideCase', input)).decisionId;
}

export function undoDecision(moderator, decisionId) {
    return moderator.call('moderation', 'undoDecision', { decisionId });
}

/** The moderator reports the member's profile and bans them. Resolves with the decision's id. */
export async function banMember(moderator, member) {
    return decideCase(moderator, await reportTarget(moderator, 'user', member.id), 'ban');
}
