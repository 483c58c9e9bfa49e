/** Sweep: removes view-once photos whose leases ended, and uploads whose message never came. */
import { FieldValue } from 'firebase-admin/firestore';
import { toRecord } from '../../domain/records.js';
import { DAY_MS } from '../../domain/time.js';
import { db } from '../../runtime/firebase.js';
import sweepQuery from '../../runtime/sweepQuery.js';
import { ignoreConflict } from '../../runtime/writeConflicts.js';
import removeAttachmentIfUnused from './removeAttachmentIfUnused.js';

async function checkAttachment(snapshot, context) {
    const attachment = toRecord(snapshot);
    await removeAttachmentIfUnused(attachment, context);
    // A view-once photo is checked again, because its last recipient may be banned or deleted.
    const checkAt =
        attachment.type === 'viewOnce' ? new Date(context.now + DAY_MS) : FieldValue.delete();
    await snapshot.ref
        .update({ checkAt }, { lastUpdateTime: snapshot.updateTime })
        .catch(ignoreConflict);
}

export default function sweepAttachments(context) {
    const due = db.collection('messageAttachments').where('checkAt', '<=', new Date(context.now));
    return sweepQuery(due, (snapshot) => checkAttachment(snapshot, context));
}
