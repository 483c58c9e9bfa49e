/** Turns profiles into summaries with the viewer's `followStatus`: none, requested or active. */
import { joinIds } from '../domain/records.js';
import toMemberSummary from '../domain/toMemberSummary.js';
import loadRecords from '../runtime/loadRecords.js';

/** Returns a Map from each of `userIds` that the viewer follows, or asked to, to the status. */
export async function loadFollowStatuses(userIds, viewer) {
    const followIds = userIds.map((userId) => joinIds(viewer.id, userId));
    const follows = await loadRecords('follows', followIds);
    return new Map([...follows.values()].map(({ targetId, status }) => [targetId, status]));
}

export function toMemberView(profile, followStatuses) {
    return { ...toMemberSummary(profile), followStatus: followStatuses.get(profile.id) ?? 'none' };
}

export default async function buildMemberViews(profiles, viewer) {
    const userIds = profiles.map((profile) => profile.id);
    const followStatuses = await loadFollowStatuses(userIds, viewer);
    return profiles.map((profile) => toMemberView(profile, followStatuses));
}
