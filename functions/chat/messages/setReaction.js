/** Sets the caller's one reaction to a message, or removes it when `emoji` is null. */
import { FieldPath, FieldValue } from 'firebase-admin/firestore';
import * as z from 'zod';
import { REACTION_EMOJIS } from '../../domain/chatSchemas.js';
import { idSchema } from '../../domain/commonSchemas.js';
import commitWithReceipt, { outboxEntrySchema } from '../../runtime/commitWithReceipt.js';
import { ignoreMissingDocument } from '../../runtime/writeConflicts.js';
import { getMessageRef } from '../chatRefs.js';
import loadVisibleMessage from './loadVisibleMessage.js';

const schema = z.object({
    messageId: idSchema,
    emoji: z.enum(REACTION_EMOJIS).nullable(),
    entry: outboxEntrySchema,
});

async function setReaction({ messageId, emoji, entry }, context) {
    const { viewer } = context;
    // A queued reaction can arrive after its message is gone, which is not a failure.
    if (!(await loadVisibleMessage(messageId, viewer))) return;

    function writeReaction(transaction) {
        transaction.update(
            getMessageRef(messageId),
            new FieldPath('reactions', viewer.id),
            emoji ?? FieldValue.delete(),
            'reactorIds',
            emoji ? FieldValue.arrayUnion(viewer.id) : FieldValue.arrayRemove(viewer.id),
        );
    }
    await commitWithReceipt(writeReaction, entry, context).catch(ignoreMissingDocument);
}

export default { schema, handler: setReaction };
