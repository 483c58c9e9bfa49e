/** Returns a post's gym and people tags without accounts that are gone or blocked either way. */
import { loadBlockedIds } from '../blocks/blockedIdShards.js';
import loadVisibleProfiles from '../profiles/loadVisibleProfiles.js';
import loadRecord from '../runtime/loadRecord.js';

export default async function resolveTags({ gymId, taggedUserIds }, authorId) {
    const memberIds = [...new Set(taggedUserIds)].filter((userId) => userId !== authorId);
    const accountIds = gymId ? [gymId, ...memberIds] : memberIds;
    const relations = accountIds.length > 0 ? await loadRecord('relations', authorId) : null;
    const author = { id: authorId, blockedIds: await loadBlockedIds(relations) };
    const profiles = await loadVisibleProfiles(accountIds, author);
    const gym = profiles.has(gymId) ? await loadRecord('gyms', gymId) : null;

    return {
        gymId: gym?.id ?? null,
        gymName: gym?.name ?? null,
        taggedUserIds: memberIds.filter((userId) => profiles.has(userId)),
    };
}
