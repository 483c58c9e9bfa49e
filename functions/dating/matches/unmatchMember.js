/** Ends the caller's match with a member. */
import * as z from 'zod';
import { idSchema } from '../../domain/commonSchemas.js';
import endMatch from './endMatch.js';

async function unmatchMember({ userId }, context) {
    await endMatch([context.viewer.id, userId], context);
}

export default { schema: z.object({ userId: idSchema }), handler: unmatchMember };
