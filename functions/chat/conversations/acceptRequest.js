/** Accepts a message request. */
import * as z from 'zod';
import { idSchema } from '../../domain/commonSchemas.js';
import loadRecord from '../../runtime/loadRecord.js';
import markAccepted from './markAccepted.js';

const schema = z.object({ conversationId: idSchema });

async function acceptRequest({ conversationId }, { viewer }) {
    await markAccepted(await loadRecord('conversations', conversationId), viewer.id);
}

export default { schema, handler: acceptRequest };
