/** Turns vanish mode on or off in a one-to-one or match chat, and announces it there. */
import { FieldValue } from 'firebase-admin/firestore';
import * as z from 'zod';
import { idSchema } from '../../domain/commonSchemas.js';
import { HOUR_MS } from '../../domain/time.js';
import UserError from '../../domain/UserError.js';
import updateConversation from '../conversations/updateConversation.js';
import requireInboxEntry from '../inbox/requireInboxEntry.js';
import addNotice from '../messages/addNotice.js';

const schema = z.object({ conversationId: idSchema, vanish: z.boolean() });

async function setVanishMode({ conversationId, vanish }, { viewer }) {
    const { kind, isTextOnly } = await requireInboxEntry(conversationId, viewer);
    if (kind === 'group') throw new UserError("Vanish mode isn't available in groups.");
    if (vanish && isTextOnly) {
        throw new UserError('Vanish mode is available once they accept your message request.');
    }
    await updateConversation(conversationId, (conversation, transaction) => {
        if (conversation.vanish === vanish) return null;
        const event = vanish ? 'vanishOn' : 'vanishOff';
        addNotice(transaction, { conversationId, senderId: viewer.id, event });
        return { vanish, vanishChangedAt: FieldValue.serverTimestamp() };
    });
}

export default { schema, rateLimit: { limit: 60, windowMs: HOUR_MS }, handler: setVanishMode };
