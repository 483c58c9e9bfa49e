/** Mutes or unmutes a chat for the caller. */
import * as z from 'zod';
import { idSchema } from '../../domain/commonSchemas.js';
import { HOUR_MS } from '../../domain/time.js';
import { ignoreMissingDocument } from '../../runtime/writeConflicts.js';
import { getInboxEntryRef } from '../chatRefs.js';

const schema = z.object({ conversationId: idSchema, isMuted: z.boolean() });

async function setMuted({ conversationId, isMuted }, { viewer }) {
    await getInboxEntryRef(conversationId, viewer.id)
        .update({ isMuted })
        .catch(ignoreMissingDocument);
}

export default { schema, rateLimit: { limit: 120, windowMs: HOUR_MS }, handler: setMuted };
