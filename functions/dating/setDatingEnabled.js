/** Turns the caller's dating on or off. Matches and their chats are kept either way. */
import * as z from 'zod';
import UserError from '../domain/UserError.js';
import updateDatingProfile from './updateDatingProfile.js';

async function setDatingEnabled({ enabled }, { viewer }) {
    const card = await updateDatingProfile(viewer.id, { enabled });
    if (!card && enabled) throw new UserError('Fill in your Dating Profile first.');
}

export default { schema: z.object({ enabled: z.boolean() }), handler: setDatingEnabled };
