/** Files a report with a copy of the content, which outlives an edit or a deletion. */
import * as z from 'zod';
import { idSchema } from '../domain/commonSchemas.js';
import { FORMAT_VERSION } from '../domain/records.js';
import { reportFormSchema } from '../domain/reportSchemas.js';
import { HOUR_MS } from '../domain/time.js';
import UserError from '../domain/UserError.js';
import { db } from '../runtime/firebase.js';
import copyReportedFile from './copyReportedFile.js';
import reportTargets from './reportTargets.js';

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
    const [id, thumbnailId] = await Promise.all([
        copyReportedFile(item.id, context),
        item.thumbnailId ? copyReportedFile(item.thumbnailId, context) : null,
    ]);
    return { ...item, id, thumbnailId };
}

async function submitReport(report, context) {
    const { viewer, now } = context;
    if (await hasOpenReport(viewer.id, report)) return;

    const target = await reportTargets[report.targetType](report.targetId, context);
    if (!target) throw new UserError('This is no longer available.', { code: 'not-found' });
    if (target.userId === viewer.id) throw new UserError("You can't report yourself.");

    const media = await Promise.all(target.media.map((item) => copyMediaItem(item, context)));
    await db.collection('reports').add({
        ...report,
        v: FORMAT_VERSION,
        reporterId: viewer.id,
        targetUserId: target.userId,
        content: { text: target.text, media: media.filter((item) => item.id !== null) },
        state: 'open',
        createdAt: new Date(now),
    });
}

export default { schema, rateLimit: { limit: 30, windowMs: HOUR_MS }, handler: submitReport };
