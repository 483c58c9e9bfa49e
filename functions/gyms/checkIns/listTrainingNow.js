/** Lists the discoverable members checked in at a gym whom the caller may see. */
import * as z from 'zod';
import { isSpotRequested } from '../../domain/checkIns.js';
import { idSchema } from '../../domain/commonSchemas.js';
import toMemberSummary from '../../domain/toMemberSummary.js';
import loadFriendIds from '../../follows/loadFriendIds.js';
import loadVisibleProfiles from '../../profiles/loadVisibleProfiles.js';
import loadRecords from '../../runtime/loadRecords.js';
import requireVisibleGym from '../requireVisibleGym.js';
import loadOpenCheckIns from './loadOpenCheckIns.js';

const getUserId = (checkIn) => checkIn.userId;

async function listTrainingNow({ gymId }, { viewer, now }) {
    const [checkIns] = await Promise.all([
        loadOpenCheckIns(gymId, now),
        requireVisibleGym(gymId, viewer),
    ]);
    const userIds = checkIns.map(getUserId);
    const friendsOnlyIds = checkIns.filter((checkIn) => checkIn.isFriendsOnly).map(getUserId);
    const [profiles, users, friendIds] = await Promise.all([
        loadVisibleProfiles(userIds, viewer),
        loadRecords('users', userIds),
        loadFriendIds(viewer.id, friendsOnlyIds),
    ]);
    const isInAudience = ({ userId, isFriendsOnly }) =>
        !isFriendsOnly || userId === viewer.id || friendIds.has(userId);

    const items = checkIns
        .filter(({ userId }) => profiles.has(userId) && users.get(userId)?.discoverable)
        .filter(isInAudience)
        .map((checkIn) => ({
            ...toMemberSummary(profiles.get(checkIn.userId)),
            at: checkIn.at,
            category: checkIn.category,
            spotExpiresAt: isSpotRequested(checkIn, now) ? checkIn.spotExpiresAt : null,
        }));
    // There is one page only: a cursor could hold the id of a member who is not listed.
    return { items, nextCursor: null };
}

export default { schema: z.object({ gymId: idSchema }), handler: listTrainingNow };
