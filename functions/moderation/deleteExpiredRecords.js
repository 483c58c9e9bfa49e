/** Sweep: deletes moderation records and their files at the end of the retention period. */
import { MODERATION_RETENTION_MS } from '../domain/moderation.js';
import removeAttachedMedia from '../media/removeAttachedMedia.js';
import deleteByQuery from '../runtime/deleteByQuery.js';
import { db } from '../runtime/firebase.js';
import sweepQuery from '../runtime/sweepQuery.js';

async function deleteReportedFile(snapshot, { services }) {
    await services.mediaStore.remove(snapshot.get('copyId'));
    await snapshot.ref.delete();
}

/** Also deletes what a removal had kept for an undo. */
async function deleteDecision(snapshot, context) {
    const { action, targetType, changes } = snapshot.data();
    if (action === 'remove' && targetType === 'post') {
        await Promise.all(changes.map(({ path }) => db.doc(path).delete()));
    }
    await removeAttachedMedia({ parentPath: snapshot.ref.path }, context);
    await snapshot.ref.delete();
}

export default async function deleteExpiredRecords(context) {
    const cutoff = new Date(context.now - MODERATION_RETENTION_MS);
    const files = db.collection('reportedFiles').where('lastReportedAt', '<=', cutoff);
    const decisions = db
        .collection('moderationDecisions')
        .where('expiresAt', '<=', new Date(context.now));
    await Promise.all([
        deleteByQuery(db.collection('reports').where('createdAt', '<=', cutoff)),
        deleteByQuery(
            db.collection('moderationCases').where('lastReportedAt', '<=', cutoff.getTime()),
        ),
        sweepQuery(files, (file) => deleteReportedFile(file, context)),
        sweepQuery(decisions, (decision) => deleteDecision(decision, context)),
    ]);
}
