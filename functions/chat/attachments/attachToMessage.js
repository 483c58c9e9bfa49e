/**
 * Checks and stores the upload for a message that is about to be sent. Returns the `media` value
 * that the rules then require of that message. For view-once it holds no file id.
 */
import * as z from 'zod';
import { TEXT_ONLY_MESSAGE } from '../../domain/chat.js';
import { CHAT_UNAVAILABLE_MESSAGE } from '../../domain/chatSchemas.js';
import { idSchema, photoSchema } from '../../domain/commonSchemas.js';
import { FORMAT_VERSION, toRecord } from '../../domain/records.js';
import { DAY_MS, HOUR_MS } from '../../domain/time.js';
import UserError from '../../domain/UserError.js';
import { MAX_WAVEFORM_LEVEL, WAVEFORM_BAR_COUNT } from '../../domain/waveform.js';
import attachMedia from '../../media/attachMedia.js';
import listPhotoFiles from '../../media/listPhotoFiles.js';
import removeAttachedMedia from '../../media/removeAttachedMedia.js';
import { db } from '../../runtime/firebase.js';
import { getAttachmentRef, getMessageRef } from '../chatRefs.js';
import requireInboxEntry from '../inbox/requireInboxEntry.js';
import processVoiceNote from './processVoiceNote.js';

/** How long the files are kept if the message is never created. */
const UNSENT_LIFETIME_MS = 7 * DAY_MS;

const schema = z.object({
    conversationId: idSchema,
    messageId: idSchema,
    upload: z.discriminatedUnion('type', [
        photoSchema.extend({ type: z.enum(['photo', 'viewOnce']) }),
        z.object({
            type: z.literal('voice'),
            id: idSchema,
            waveform: z.array(z.int().min(0).max(MAX_WAVEFORM_LEVEL)).length(WAVEFORM_BAR_COUNT),
        }),
    ]),
});

/** Reserves `messageId` for the sender, or returns the reservation of an earlier attempt. */
function reserveAttachment(messageId, fields, now) {
    const ref = getAttachmentRef(messageId);
    return db.runTransaction(async (transaction) => {
        const snapshots = await transaction.getAll(ref, getMessageRef(messageId));
        const [attachment, message] = snapshots.map(toRecord);
        const isRepeat = Object.entries(fields).every(
            ([key, value]) => attachment?.[key] === value,
        );
        if (isRepeat) return attachment;
        if (attachment || message) throw new UserError('That message was already sent.');

        const checkAt = new Date(now + UNSENT_LIFETIME_MS);
        const reservation = { v: FORMAT_VERSION, ...fields, media: null, claims: {}, checkAt };
        transaction.create(ref, reservation);
        return reservation;
    });
}

async function storeUpload({ type, ...upload }, owner, context) {
    if (type === 'voice') {
        const { id, durationSec } = await processVoiceNote(upload.id, owner, context);
        return { fileId: id, media: { id, durationSec, waveform: upload.waveform } };
    }
    await attachMedia({ files: listPhotoFiles(upload), ...owner }, context);
    return { fileId: upload.id, media: type === 'viewOnce' ? {} : upload };
}

/** A retry can overlap the call that timed out. Returns the files of whichever finished first. */
function commitUpload(ref, files) {
    return db.runTransaction(async (transaction) => {
        const attachment = toRecord(await transaction.get(ref));
        if (!attachment || attachment.media) return attachment;
        transaction.update(ref, files);
        return files;
    });
}

async function attachToMessage({ conversationId, messageId, upload }, context) {
    const { viewer, now } = context;
    const { isTextOnly } = await requireInboxEntry(conversationId, viewer);
    if (isTextOnly) throw new UserError(TEXT_ONLY_MESSAGE);

    const fields = { conversationId, senderId: viewer.id, type: upload.type };
    const reservation = await reserveAttachment(messageId, fields, now);

    const ref = getAttachmentRef(messageId);
    const owner = { ownerId: viewer.id, parentPath: ref.path };
    const saved = reservation.media
        ? reservation
        : await commitUpload(ref, await storeUpload(upload, owner, context));

    // Removes a voice note's original recording and a view-once photo's thumbnail.
    const keptIds = saved ? [saved.fileId, saved.media.thumbnailId] : [];
    await removeAttachedMedia({ ...owner, keptIds }, context);
    if (!saved) throw new UserError(CHAT_UNAVAILABLE_MESSAGE, { code: 'not-found' });
    return saved.media;
}

export default { schema, rateLimit: { limit: 600, windowMs: HOUR_MS }, handler: attachToMessage };
