/** Reads members by id and returns the views of those that the viewer may see, in order. */
import loadVisibleProfiles from '../profiles/loadVisibleProfiles.js';
import buildMemberViews from './buildMemberViews.js';

export default async function loadMemberViews(userIds, viewer) {
    const profiles = await loadVisibleProfiles(userIds, viewer);
    return buildMemberViews([...profiles.values()], viewer);
}
