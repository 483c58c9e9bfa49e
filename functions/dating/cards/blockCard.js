/** Blocks the member behind a card. The blocker's list shows only the first name. */
import * as z from 'zod';
import createBlock from '../../blocks/createBlock.js';
import { idSchema } from '../../domain/commonSchemas.js';
import { getFirstName } from '../../domain/dating.js';
import { DAY_MS } from '../../domain/time.js';
import { loadDater, loadDaterByToken } from './daters.js';

async function blockCard({ token }, context) {
    const blockerId = context.viewer.id;
    const dater = await loadDaterByToken(token, await loadDater(blockerId));
    if (!dater) return;

    const displayName = getFirstName(dater.name);
    await createBlock({ blockerId, blockedId: dater.id, displayName }, context);
}

export default {
    schema: z.object({ token: idSchema }),
    // A block also hides the profile, so a low limit keeps cards from being identified in bulk.
    rateLimit: { limit: 20, windowMs: DAY_MS },
    handler: blockCard,
};
