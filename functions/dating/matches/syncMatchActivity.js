/** Adds a match to both members' Activity, or withdraws it once the match has ended. */
import recordActivity from '../../activity/recordActivity.js';

/** @param notifiedUserId The member who also gets a badge and a push. */
export default async function syncMatchActivity(match, context, { notifiedUserId } = {}) {
    const updates = [match.userIds, match.userIds.toReversed()].map(([userId, actorId]) => {
        const activity = {
            userId,
            actorId,
            kind: 'match',
            sourcePath: `matches/${match.id}`,
            path: `/chat/${match.conversationId}`,
            isSourceActive: ({ state }) => state === 'active',
            isSilent: userId !== notifiedUserId,
        };
        return recordActivity(activity, context);
    });
    await Promise.all(updates);
}
