/** Blocks a member by id. */
import * as z from 'zod';
import { idSchema } from '../domain/commonSchemas.js';
import { DAY_MS } from '../domain/time.js';
import UserError from '../domain/UserError.js';
import { isProfileVisible } from '../domain/visibility.js';
import loadRecord from '../runtime/loadRecord.js';
import createBlock from './createBlock.js';

const HIDDEN_MEMBER_NAME = 'Liftfolk member';

const schema = z.object({ userId: idSchema });

async function blockMember({ userId }, context) {
    const { viewer } = context;
    if (userId === viewer.id) throw new UserError("You can't block yourself.");
    const profile = await loadRecord('profiles', userId);
    if (!profile) return;

    // Listing a hidden profile would tell the caller that its owner had blocked them.
    const displayName = isProfileVisible(profile, viewer) ? null : HIDDEN_MEMBER_NAME;
    await createBlock({ blockerId: viewer.id, blockedId: userId, displayName }, context);
}

export default { schema, rateLimit: { limit: 200, windowMs: DAY_MS }, handler: blockMember };
