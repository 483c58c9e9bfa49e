/**
 * Returns a page of the discoverable members checked in at a gym, spot requests first and then
 * newest first. `totalCount` counts only those whom the caller may see.
 */
import { pick } from 'es-toolkit/object';
import * as z from 'zod';
import { isSpotRequested } from '../../domain/checkIns.js';
import { idSchema } from '../../domain/commonSchemas.js';
import toMemberSummary from '../../domain/toMemberSummary.js';
import loadFriendIds from '../../follows/loadFriendIds.js';
import loadVisibleProfiles from '../../profiles/loadVisibleProfiles.js';
import { db } from '../../runtime/firebase.js';
import loadRecords from '../../runtime/loadRecords.js';
import loadWhereIn from '../../runtime/loadWhereIn.js';
import requireVisibleGym from '../requireVisibleGym.js';
import { isUserListed, loadRosterEntries } from './roster.js';

const PAGE_SIZE = 10;

const schema = z.object({
    gymId: idSchema,
    cursor: z.object({ needsSpot: z.boolean(), at: z.number(), id: idSchema }).nullish(),
});

const listIds = (entries) => entries.map((entry) => entry.id);

function compareEntries(first, second) {
    return (
        Number(second.needsSpot) - Number(first.needsSpot) ||
        second.at - first.at ||
        second.id.localeCompare(first.id)
    );
}

async function loadFollowedIds(userIds, viewer) {
    const ownFollows = db.collection('follows').where('followerId', '==', viewer.id);
    const follows = await loadWhereIn(ownFollows, 'targetId', userIds);
    return follows.map((follow) => follow.targetId);
}

async function loadVisibleEntries(gymId, { viewer, now }) {
    const entries = (await loadRosterEntries(gymId, now)).filter(
        ({ id, isListed }) => isListed && !viewer.blockedIds.has(id),
    );
    const friendsOnlyIds = listIds(entries.filter((entry) => entry.isFriendsOnly));
    const friendIds = await loadFriendIds(viewer.id, await loadFollowedIds(friendsOnlyIds, viewer));
    return entries.filter(
        ({ id, isFriendsOnly }) => !isFriendsOnly || id === viewer.id || friendIds.has(id),
    );
}

/** A trigger updates `isListed`, so each row is also checked against its User document. */
async function buildRows(entries, viewer) {
    const [profiles, users] = await Promise.all([
        loadVisibleProfiles(listIds(entries), viewer),
        loadRecords('users', listIds(entries)),
    ]);
    return entries
        .filter(({ id }) => profiles.has(id) && isUserListed(users.get(id)))
        .map((entry) => ({
            ...toMemberSummary(profiles.get(entry.id)),
            at: entry.at,
            category: entry.category,
            spotExpiresAt: entry.needsSpot ? entry.spotExpiresAt : null,
        }));
}

async function listTrainingNow({ gymId, cursor }, context) {
    const [entries] = await Promise.all([
        loadVisibleEntries(gymId, context),
        requireVisibleGym(gymId, context.viewer),
    ]);
    const remainingEntries = entries
        .map((entry) => ({ ...entry, needsSpot: isSpotRequested(entry, context.now) }))
        .filter((entry) => !cursor || compareEntries(cursor, entry) < 0)
        .sort(compareEntries);
    const pageEntries = remainingEntries.slice(0, PAGE_SIZE);
    const hasMore = remainingEntries.length > PAGE_SIZE;

    const items = await buildRows(pageEntries, context.viewer);
    const omittedCount = pageEntries.length - items.length;
    return {
        items,
        totalCount: entries.length - omittedCount,
        nextCursor: hasMore ? pick(pageEntries.at(-1), ['needsSpot', 'at', 'id']) : null,
    };
}

export default { schema, handler: listTrainingNow };
