/** Returns the Set of `otherIds` who follow `userId` and are followed back. */
import { joinIds } from '../domain/records.js';
import loadRecords from '../runtime/loadRecords.js';

export default async function loadFriendIds(userId, otherIds) {
    const listFollowIds = (otherId) => [joinIds(userId, otherId), joinIds(otherId, userId)];
    const follows = await loadRecords('follows', otherIds.flatMap(listFollowIds));
    const isActive = (followId) => follows.get(followId)?.status === 'active';
    return new Set(otherIds.filter((otherId) => listFollowIds(otherId).every(isActive)));
}
