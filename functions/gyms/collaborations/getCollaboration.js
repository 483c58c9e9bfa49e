/** Returns the state of the caller's collaboration with another account. */
import * as z from 'zod';
import { idSchema } from '../../domain/commonSchemas.js';
import { toRecord } from '../../domain/records.js';
import getCollaborationRef from './getCollaborationRef.js';
import getCollaborationState from './getCollaborationState.js';

async function getCollaboration({ userId }, { viewer }) {
    const collaboration = toRecord(await getCollaborationRef(viewer.id, userId).get());
    return { state: getCollaborationState(collaboration, viewer.id) };
}

export default { schema: z.object({ userId: idSchema }), handler: getCollaboration };
