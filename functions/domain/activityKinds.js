/** Each kind of Activity: the phrase after the actor's handle, and its notification setting. */
export const ACTIVITY_KINDS = {
    like: { phrase: 'liked your post', pushKind: 'like' },
    comment: { phrase: 'commented', pushKind: 'comment' },
    tag: { phrase: 'tagged you in a post', pushKind: 'tag' },
    follow: { phrase: 'started following you', pushKind: 'follow' },
    followRequest: { phrase: 'asked to follow you', pushKind: 'follow' },
    followApproval: { phrase: 'approved your follow request', pushKind: 'follow' },
    invitation: { phrase: 'invited you to collaborate', pushKind: 'gymInvitation' },
    collaborationRequest: { phrase: 'asked to collaborate', pushKind: 'gymInvitation' },
    collaborationAcceptance: { phrase: 'agreed to collaborate', pushKind: 'gymInvitation' },
    match: { phrase: 'matched with you', pushKind: 'match' },
};

/** Returns the sentence that follows the actor's handle. */
export function describeActivity({ kind, text }) {
    const { phrase } = ACTIVITY_KINDS[kind];
    return text ? `${phrase}: ${text}` : `${phrase}.`;
}
