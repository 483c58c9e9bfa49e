/** Renames a group. Any member may. */
import * as z from 'zod';
import { groupNameSchema } from '../../domain/chatSchemas.js';
import { idSchema } from '../../domain/commonSchemas.js';
import { HOUR_MS } from '../../domain/time.js';
import addNotice from '../messages/addNotice.js';
import updateGroup from './updateGroup.js';

const schema = z.object({ conversationId: idSchema, name: groupNameSchema });

async function renameGroup({ conversationId, name }, { viewer }) {
    await updateGroup(conversationId, viewer, (group, transaction) => {
        if (group.name === name) return null;
        addNotice(transaction, {
            conversationId,
            senderId: viewer.id,
            event: 'renamed',
            body: name,
        });
        return { name };
    });
}

export default { schema, rateLimit: { limit: 60, windowMs: HOUR_MS }, handler: renameGroup };
