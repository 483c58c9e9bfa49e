/** A member's contacts are their friends and matches: the people they may add to a group. */
import { joinIds } from '../../domain/records.js';
import UserError from '../../domain/UserError.js';
import loadVisibleProfiles from '../../profiles/loadVisibleProfiles.js';
import { db } from '../../runtime/firebase.js';
import loadRecords from '../../runtime/loadRecords.js';

/** Returns the summary of each of the viewer's matches, with the `conversationId` of its chat. */
export async function loadMatchedMembers(viewer) {
    const { docs } = await db
        .collection('inboxEntries')
        .where('userId', '==', viewer.id)
        .where('kind', '==', 'match')
        .get();
    return docs
        .map((snapshot) => snapshot.data())
        .map(({ members, conversationId }) => ({ ...members[0], conversationId }));
}

export async function filterFriendIds(userIds, viewer) {
    const listFollowIds = (userId) => [joinIds(viewer.id, userId), joinIds(userId, viewer.id)];
    const follows = await loadRecords('follows', userIds.flatMap(listFollowIds));
    return userIds.filter((userId) =>
        listFollowIds(userId).every((followId) => follows.get(followId)?.status === 'active'),
    );
}

/** Returns the profiles of `userIds`, or throws unless all of them are the viewer's contacts. */
export async function requireContactProfiles(userIds, viewer) {
    const [profiles, friendIds, matchedMembers] = await Promise.all([
        loadVisibleProfiles(userIds, viewer),
        filterFriendIds(userIds, viewer),
        loadMatchedMembers(viewer),
    ]);
    const contactIds = new Set([...friendIds, ...matchedMembers.map(({ id }) => id)]);
    if (!userIds.every((userId) => profiles.has(userId) && contactIds.has(userId))) {
        throw new UserError('You can only add friends and matches to a group.');
    }
    return [...profiles.values()];
}
