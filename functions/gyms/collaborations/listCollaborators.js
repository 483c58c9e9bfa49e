/** Returns a page of the creators who have an accepted collaboration with a gym. */
import * as z from 'zod';
import { cursorSchema, idSchema } from '../../domain/commonSchemas.js';
import loadMemberViews from '../../follows/loadMemberViews.js';
import requireVisibleGym from '../requireVisibleGym.js';
import loadCollaborationPage from './loadCollaborationPage.js';

const schema = z.object({ gymId: idSchema, cursor: cursorSchema });

async function listCollaborators({ gymId, cursor }, { viewer }) {
    const [page] = await Promise.all([
        loadCollaborationPage({ partyField: 'gymId', userId: gymId, status: 'accepted', cursor }),
        requireVisibleGym(gymId, viewer),
    ]);
    const creatorIds = page.records.map(({ creatorId }) => creatorId);
    return { items: await loadMemberViews(creatorIds, viewer), nextCursor: page.nextCursor };
}

export default { schema, handler: listCollaborators };
