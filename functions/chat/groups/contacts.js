/** A member's contacts are their friends and matches: the people they may add to a group. */
import UserError from '../../domain/UserError.js';
import loadFriendIds from '../../follows/loadFriendIds.js';
import loadVisibleProfiles from '../../profiles/loadVisibleProfiles.js';
import { db } from '../../runtime/firebase.js';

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

/** Returns the profiles of `userIds`, or throws unless all of them are the viewer's contacts. */
export async function requireContactProfiles(userIds, viewer) {
    const [profiles, friendIds, matchedMembers] = await Promise.all([
        loadVisibleProfiles(userIds, viewer),
        loadFriendIds(viewer.id, userIds),
        loadMatchedMembers(viewer),
    ]);
    const contactIds = new Set([...friendIds, ...matchedMembers.map(({ id }) => id)]);
    if (!userIds.every((userId) => profiles.has(userId) && contactIds.has(userId))) {
        throw new UserError('You can only add friends and matches to a group.');
    }
    return [...profiles.values()];
}
