/** Turns cases or decisions into what a moderator is shown. Blocks and bans hide no member here. */
import { compact, pick } from 'es-toolkit';
import toMemberSummary from '../domain/toMemberSummary.js';
import loadRecords from '../runtime/loadRecords.js';
import isReviewableBy from './isReviewableBy.js';

const SHARED_FIELDS = ['id', 'targetType', 'reportCount'];
const CASE_FIELDS = ['content', 'reasons', 'firstReportedAt'];
const DECISION_FIELDS = ['action', 'reason', 'isUndone', 'createdAt'];

export default async function buildModerationViews(records, viewer) {
    const reviewable = records.filter((record) => isReviewableBy(record, viewer));
    const userIds = reviewable.flatMap((record) =>
        compact([record.targetUserId, record.moderatorId, record.undoneById]),
    );
    const profiles = await loadRecords('profiles', userIds);

    function findMember(userId) {
        const profile = profiles.get(userId);
        if (!profile || profile.status === 'deleted') return null;
        return { ...toMemberSummary(profile), isBanned: profile.status === 'banned' };
    }

    return reviewable.map((record) => ({
        ...pick(record, [...SHARED_FIELDS, ...CASE_FIELDS, ...DECISION_FIELDS]),
        member: findMember(record.targetUserId),
        moderator: findMember(record.moderatorId),
        undoneBy: findMember(record.undoneById),
    }));
}
