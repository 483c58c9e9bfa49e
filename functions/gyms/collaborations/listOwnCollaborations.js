/** Returns a page of the caller's pending or accepted collaborations, each with the other party. */
import * as z from 'zod';
import { cursorSchema } from '../../domain/commonSchemas.js';
import toMemberSummary from '../../domain/toMemberSummary.js';
import loadVisibleProfiles from '../../profiles/loadVisibleProfiles.js';
import getCollaborationState from './getCollaborationState.js';
import loadCollaborationPage from './loadCollaborationPage.js';

const schema = z.object({ status: z.enum(['pending', 'accepted']), cursor: cursorSchema });

async function listOwnCollaborations({ status, cursor }, { viewer }) {
    const [partyField, otherField] =
        viewer.type === 'gym' ? ['gymId', 'creatorId'] : ['creatorId', 'gymId'];
    const page = await loadCollaborationPage({ partyField, userId: viewer.id, status, cursor });
    const otherIds = page.records.map((collaboration) => collaboration[otherField]);
    const profiles = await loadVisibleProfiles(otherIds, viewer);

    const items = page.records
        .filter((collaboration) => profiles.has(collaboration[otherField]))
        .map((collaboration) => ({
            ...toMemberSummary(profiles.get(collaboration[otherField])),
            collaborationState: getCollaborationState(collaboration, viewer.id),
        }));
    return { items, nextCursor: page.nextCursor };
}

export default { schema, handler: listOwnCollaborations };
