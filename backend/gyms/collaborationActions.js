/** Changes to the signed-in account's collaboration with the account `userId`. */
import queryClient from '../cache/queryClient.js';
import callAction from '../firebase/callAction.js';

async function callCollaborationAction(action, userId) {
    try {
        return await callAction('gyms', action, { userId });
    } finally {
        // A refusal means that the other party changed the collaboration, so it also refetches.
        queryClient.invalidateQueries({ queryKey: ['collaborations'] });
    }
}

export function proposeCollaboration(userId) {
    return callCollaborationAction('proposeCollaboration', userId);
}

export function acceptCollaboration(userId) {
    return callCollaborationAction('acceptCollaboration', userId);
}

export async function endCollaboration(userId) {
    await callCollaborationAction('endCollaboration', userId);
    queryClient.invalidateQueries({ queryKey: ['posts'] });
}

export async function leavePost(postId) {
    await callAction('gyms', 'leavePost', { postId });
    queryClient.invalidateQueries({ queryKey: ['posts'] });
}
