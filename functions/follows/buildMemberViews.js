/** Turns profiles into summaries with the viewer's `followStatus`: none, requested or active. */
import { joinIds } from '../domain/records.js';
import toMemberSummary from '../domain/toMemberSummary.js';
import loadRecords from '../runtime/loadRecords.js';

export default async function buildMemberViews(profiles, viewer) {
    const followIds = profiles.map((profile) => joinIds(viewer.id, profile.id));
    const follows = await loadRecords('follows', followIds);
    return profiles.map((profile, index) => ({
        ...toMemberSummary(profile),
        followStatus: follows.get(followIds[index])?.status ?? 'none',
    }));
}
