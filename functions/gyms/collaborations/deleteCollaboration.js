/** Deletes two accounts' collaboration, and removes each from the other's posts. Idempotent. */
import { toRecord } from '../../domain/records.js';
import { db } from '../../runtime/firebase.js';
import updateByQuery from '../../runtime/updateByQuery.js';
import getCollaborationRef from './getCollaborationRef.js';
import { NO_COLLABORATOR } from './resolveCollaborator.js';
import syncCollaborationActivity from './syncCollaborationActivity.js';

function removeFromPosts(authorId, collaboratorId) {
    const query = db
        .collection('posts')
        .where('authorId', '==', authorId)
        .where('collaboratorIds', 'array-contains', collaboratorId);
    return updateByQuery(query, NO_COLLABORATOR);
}

export default async function deleteCollaboration(userId, otherId, context) {
    const ref = getCollaborationRef(userId, otherId);
    const collaboration = toRecord(await ref.get());
    if (collaboration) {
        await ref.delete();
        await syncCollaborationActivity(collaboration, context);
    }
    await Promise.all([removeFromPosts(userId, otherId), removeFromPosts(otherId, userId)]);
}
