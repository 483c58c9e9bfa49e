/** How reports are grouped into cases and ordered, and how long moderation records are kept. */
import { FORMAT_VERSION, joinIds } from './records.js';
import { DAY_MS } from './time.js';

export const MODERATION_RETENTION_DAYS = 180;
export const MODERATION_RETENTION_MS = MODERATION_RETENTION_DAYS * DAY_MS;

const URGENT_REASONS = ['underage', 'safety'];

export function isUrgentReason(reason) {
    return URGENT_REASONS.includes(reason);
}

/** Each reporter knows a dating card by a different token, so its member's id identifies it. */
export function getTargetDocumentId({ targetType, targetId, targetUserId }) {
    return targetType === 'datingCard' ? targetUserId : targetId;
}

export function getCaseId(report) {
    return joinIds(report.targetType, getTargetDocumentId(report));
}

/**
 * Returns a case that also covers `report`. Ascending `sortKey` puts urgent cases first, then
 * the longest waiting. `reasons` lists urgent ones first, and `content` is the newest report's.
 * @param openCase The target's case, or null if it has none. Times are in ms.
 */
export function addReportToCase(openCase, report) {
    const reasons = [...new Set([...(openCase?.reasons ?? []), report.reason])].sort(
        (first, second) => isUrgentReason(second) - isUrgentReason(first),
    );
    const firstReportedAt = Math.min(openCase?.firstReportedAt ?? Infinity, report.createdAt);
    const lastReportedAt = Math.max(openCase?.lastReportedAt ?? 0, report.createdAt);
    const priority = isUrgentReason(reasons[0]) ? 0 : 1;
    return {
        v: FORMAT_VERSION,
        targetType: report.targetType,
        targetId: getTargetDocumentId(report),
        targetUserId: report.targetUserId,
        content: lastReportedAt === report.createdAt ? report.content : openCase.content,
        reasons,
        reportCount: (openCase?.reportCount ?? 0) + 1,
        firstReportedAt,
        lastReportedAt,
        sortKey: `${priority}:${new Date(firstReportedAt).toISOString()}`,
    };
}
