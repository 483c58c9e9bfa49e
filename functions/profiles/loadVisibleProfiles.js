/** Reads profiles by id. Returns a Map of those that the viewer may see. */
import { isProfileVisible } from '../domain/visibility.js';
import loadRecords from '../runtime/loadRecords.js';

export default async function loadVisibleProfiles(userIds, viewer) {
    const profiles = await loadRecords('profiles', userIds);
    return new Map([...profiles].filter(([, profile]) => isProfileVisible(profile, viewer)));
}
