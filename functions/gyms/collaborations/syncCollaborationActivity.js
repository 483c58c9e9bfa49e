/** Adds or withdraws both parties' Activity rows to match a collaboration's stored status. */
import recordActivity from '../../activity/recordActivity.js';
import getCollaborationRef from './getCollaborationRef.js';

export default async function syncCollaborationActivity({ gymId, creatorId, senderId }, context) {
    const isInvitation = senderId === gymId;
    const recipientId = isInvitation ? creatorId : gymId;
    const shared = {
        sourcePath: getCollaborationRef(gymId, creatorId).path,
        path: '/collaborations',
    };
    const proposal = {
        userId: recipientId,
        actorId: senderId,
        kind: isInvitation ? 'invitation' : 'collaborationRequest',
        isSourceActive: ({ status }) => status === 'pending',
    };
    const acceptance = {
        userId: senderId,
        actorId: recipientId,
        kind: 'collaborationAcceptance',
        isSourceActive: ({ status }) => status === 'accepted',
    };
    await Promise.all(
        [proposal, acceptance].map((activity) =>
            recordActivity({ ...shared, ...activity }, context),
        ),
    );
}
