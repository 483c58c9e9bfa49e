/** Files a report with a copy of the content, which outlives an edit or a deletion. */
import * as z from 'zod';
import { idSchema } from '../domain/commonSchemas.js';
import { getCaseId } from '../domain/moderation.js';
import { FORMAT_VERSION } from '../domain/records.js';
import { reportFormSchema } from '../domain/reportSchemas.js';
import { HOUR_MS } from '../domain/time.js';
import UserError from '../domain/UserError.js';
import { db } from '../runtime/firebase.js';
import copyReportedFile from './copyReportedFile.js';
import { getCaseRef } from './moderationRefs.js';
import reportTargets from './reportTargets.js';
import saveCase from './saveCase.js';

const schema = reportFormSchema.extend({
    targetType: z.enum(Object.keys(reportTargets)),
    targetId: idSchema,
});

async function hasOpenReport(reporterId, { targetType, targetId }) {
    const { empty } = await db
        .collection('reports')
        .where('reporterId', '==', reporterId)
        .where('targetType', '==', targetType)
        .where('targetId', '==', targetId)
        .where('state', '==', 'open')
        .limit(1)
        .get();
    return !empty;
}

async function copyMediaItem(item, context) {
    const [id, thumbnailId, posterId] = await Promise.all(
        [item.id, item.thumbnailId, item.posterId].map((mediaId) =>
            mediaId ? copyReportedFile(mediaId, context) : null,
        ),
    );
    return { ...item, id, thumbnailId, posterId };
}

function saveReport(report) {
    const caseId = getCaseId(report);
    return db.runTransaction(async (transaction) => {
        const caseSnapshot = await transaction.get(getCaseRef(caseId));
        // A retry can overlap the first call's copying. The lock on the case serializes the two.
        if (await hasOpenReport(report.reporterId, report)) return;
        saveCase(transaction, caseSnapshot, [report]);
        transaction.create(db.collection('reports').doc(), {
            ...report,
            v: FORMAT_VERSION,
            caseId,
            state: 'open',
            createdAt: new Date(report.createdAt),
        });
    });
}

async function submitReport(report, context) {
    const { viewer, now } = context;
    if (await hasOpenReport(viewer.id, report)) return;

    const target = await reportTargets[report.targetType](report.targetId, context);
    if (!target) throw new UserError('This is no longer available.', { code: 'not-found' });
    if (target.userId === viewer.id) throw new UserError("You can't report yourself.");

    const media = await Promise.all(target.media.map((item) => copyMediaItem(item, context)));
    await saveReport({
        ...report,
        reporterId: viewer.id,
        targetUserId: target.userId,
        content: { text: target.text, media: media.filter((item) => item.id !== null) },
        createdAt: now,
    });
}

export default { schema, rateLimit: { limit: 30, windowMs: HOUR_MS }, handler: submitReport };
