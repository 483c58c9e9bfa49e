/**
 * Returns a case or a decision with its oldest reports and their copied content, or null.
 * Nothing in the reply identifies a reporter or reads the live target.
 */
import { pick } from 'es-toolkit';
import * as z from 'zod';
import { idSchema } from '../domain/commonSchemas.js';
import { db } from '../runtime/firebase.js';
import loadPage from '../runtime/loadPage.js';
import loadRecord from '../runtime/loadRecord.js';
import buildModerationViews from './buildModerationViews.js';
import isReviewableBy from './isReviewableBy.js';
import { queryDecidedReports, queryOpenReports } from './moderationRefs.js';

const REPORT_PAGE_OPTIONS = { orderBy: 'createdAt', direction: 'asc', pageSize: 50 };
const REPORT_FIELDS = ['id', 'reason', 'details', 'content', 'createdAt'];

const SOURCES = {
    case: { collectionName: 'moderationCases', queryReports: queryOpenReports },
    decision: { collectionName: 'moderationDecisions', queryReports: queryDecidedReports },
};

const schema = z.object({ kind: z.enum(Object.keys(SOURCES)), id: idSchema });

async function countRemovals(userId) {
    const result = await db
        .collection('moderationDecisions')
        .where('targetUserId', '==', userId)
        .where('action', '==', 'remove')
        .where('isUndone', '==', false)
        .count()
        .get();
    return result.data().count;
}

async function getReview({ kind, id }, { viewer }) {
    const { collectionName, queryReports } = SOURCES[kind];
    const record = await loadRecord(collectionName, id);
    if (!isReviewableBy(record, viewer)) return null;

    const [[view], page, removalCount] = await Promise.all([
        buildModerationViews([record], viewer),
        loadPage(queryReports(id), REPORT_PAGE_OPTIONS),
        countRemovals(record.targetUserId),
    ]);
    const reports = page.records.map((report) => pick(report, REPORT_FIELDS));
    return { ...view, reports, removalCount };
}

export default { schema, access: 'moderator', handler: getReview };
