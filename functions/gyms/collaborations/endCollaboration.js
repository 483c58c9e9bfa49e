/** Declines, withdraws or ends the caller's collaboration with another account. */
import * as z from 'zod';
import { idSchema } from '../../domain/commonSchemas.js';
import deleteCollaboration from './deleteCollaboration.js';

function endCollaboration({ userId }, context) {
    return deleteCollaboration(context.viewer.id, userId, context);
}

export default { schema: z.object({ userId: idSchema }), handler: endCollaboration };
