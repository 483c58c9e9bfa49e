/** Returns a post's collaborator fields, which are empty unless the collaboration is accepted. */
import loadRecord from '../../runtime/loadRecord.js';
import getCollaborationRef from './getCollaborationRef.js';
import toCollaborator from './toCollaborator.js';

export const NO_COLLABORATOR = { collaboratorIds: [], collaborator: null };

/** Reads in the publishing transaction, so a collaboration that ends meanwhile names nobody. */
export default async function resolveCollaborator(transaction, authorId, [collaboratorId]) {
    if (!collaboratorId) return NO_COLLABORATOR;
    const [collaboration, profile] = await Promise.all([
        transaction.get(getCollaborationRef(authorId, collaboratorId)),
        loadRecord('profiles', collaboratorId),
    ]);
    if (collaboration.get('status') !== 'accepted' || profile?.status !== 'active') {
        return NO_COLLABORATOR;
    }
    return { collaboratorIds: [collaboratorId], collaborator: toCollaborator(profile) };
}
