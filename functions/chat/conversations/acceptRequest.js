/** Accepts a message request. */
import * as z from 'zod';
import { idSchema } from '../../domain/commonSchemas.js';
import markAccepted from './markAccepted.js';

const schema = z.object({ conversationId: idSchema });

function acceptRequest({ conversationId }, { viewer }) {
    return markAccepted(conversationId, viewer.id);
}

export default { schema, handler: acceptRequest };
