/** Reads members by id and returns the views of those that the viewer may see, in order. */
import loadVisibleProfiles from '../profiles/loadVisibleProfiles.js';
import { loadFollowStatuses, toMemberView } from './buildMemberViews.js';

export default async function loadMemberViews(userIds, viewer) {
    const [profiles, followStatuses] = await Promise.all([
        loadVisibleProfiles(userIds, viewer),
        loadFollowStatuses(userIds, viewer),
    ]);
    return [...profiles.values()].map((profile) => toMemberView(profile, followStatuses));
}
