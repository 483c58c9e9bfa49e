/** Erases the content of the caller's message for everyone. The trigger removes its files. */
import * as z from 'zod';
import { buildMessage } from '../../domain/chat.js';
import { idSchema } from '../../domain/commonSchemas.js';
import UserError from '../../domain/UserError.js';
import loadRecord from '../../runtime/loadRecord.js';
import { ignoreMissingDocument } from '../../runtime/writeConflicts.js';
import { getMessageRef } from '../chatRefs.js';

const schema = z.object({ messageId: idSchema });

async function unsendMessage({ messageId }, { viewer, now }) {
    const message = await loadRecord('messages', messageId);
    if (!message) return;
    if (message.senderId !== viewer.id || message.kind === 'notice') {
        throw new UserError('You can only unsend your own messages.', {
            code: 'permission-denied',
        });
    }
    await getMessageRef(messageId)
        .update({
            ...buildMessage({ vanish: message.vanish }),
            reactions: {},
            reactorIds: [],
            deletedAt: new Date(now),
        })
        .catch(ignoreMissingDocument);
}

export default { schema, handler: unsendMessage };
