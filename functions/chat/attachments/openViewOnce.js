/**
 * Claims the caller's one view of a view-once photo and returns its bytes as a data URI.
 * Only a retry with the same `requestId`, within the lease, is answered again.
 */
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { FieldValue } from 'firebase-admin/firestore';
import * as z from 'zod';
import { idSchema } from '../../domain/commonSchemas.js';
import { toRecord } from '../../domain/records.js';
import { MINUTE_MS } from '../../domain/time.js';
import toMemberSummary from '../../domain/toMemberSummary.js';
import UserError from '../../domain/UserError.js';
import { db } from '../../runtime/firebase.js';
import loadRecord from '../../runtime/loadRecord.js';
import withTemporaryDirectory from '../../video/withTemporaryDirectory.js';
import { getAttachmentRef, getMessageRef } from '../chatRefs.js';
import loadVisibleMessage from '../messages/loadVisibleMessage.js';

const VIEW_LEASE_MS = 5 * MINUTE_MS;
const ALREADY_OPENED_MESSAGE = 'This photo has already been opened.';

const schema = z.object({ messageId: idSchema, requestId: idSchema });

/** Returns the id of the photo's file. */
function claimView({ messageId, requestId }, { viewer, now }) {
    const ref = getAttachmentRef(messageId);
    return db.runTransaction(async (transaction) => {
        const attachment = toRecord(await transaction.get(ref));
        const claim = attachment?.claims[viewer.id];
        if (claim?.requestId === requestId && claim.expiresAt > now) return attachment.fileId;
        if (!attachment || claim) throw new UserError(ALREADY_OPENED_MESSAGE);

        const expiresAt = now + VIEW_LEASE_MS;
        transaction.update(ref, {
            claims: { ...attachment.claims, [viewer.id]: { requestId, expiresAt } },
            checkAt: new Date(expiresAt),
        });
        transaction.update(getMessageRef(messageId), {
            viewedBy: FieldValue.arrayUnion(viewer.id),
        });
        return attachment.fileId;
    });
}

function readAsDataUri(fileId, mediaStore) {
    return withTemporaryDirectory(async (directory) => {
        const filePath = join(directory, 'photo');
        const [{ contentType }] = await Promise.all([
            mediaStore.getMetadata(fileId),
            mediaStore.download(fileId, filePath),
        ]);
        return `data:${contentType};base64,${await readFile(filePath, 'base64')}`;
    });
}

async function openViewOnce(input, context) {
    const message = await loadVisibleMessage(input.messageId, context.viewer);
    if (!message?.viewOnce || message.senderId === context.viewer.id) {
        throw new UserError('This photo is unavailable.', { code: 'not-found' });
    }
    const fileId = await claimView(input, context);
    const [dataUri, senderProfile] = await Promise.all([
        readAsDataUri(fileId, context.services.mediaStore),
        loadRecord('profiles', message.senderId),
    ]);
    return { dataUri, sender: toMemberSummary(senderProfile) };
}

export default { schema, handler: openViewOnce };
