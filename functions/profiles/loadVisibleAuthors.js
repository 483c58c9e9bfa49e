/** Reads profiles by id. Returns a Map of those whose content the viewer may see. */
import { joinIds } from '../domain/records.js';
import { getVisibility, VISIBILITY } from '../domain/visibility.js';
import loadRecords from '../runtime/loadRecords.js';

export default async function loadVisibleAuthors(userIds, viewer) {
    const profiles = [...(await loadRecords('profiles', userIds)).values()];
    const privateFollowIds = profiles
        .filter((profile) => getVisibility({ viewer, profile }) === VISIBILITY.profile)
        .map((profile) => joinIds(viewer.id, profile.id));
    const follows = await loadRecords('follows', privateFollowIds);

    const authors = profiles.filter((profile) => {
        const isFollower = follows.get(joinIds(viewer.id, profile.id))?.status === 'active';
        return getVisibility({ viewer, profile, isFollower }) === VISIBILITY.content;
    });
    return new Map(authors.map((author) => [author.id, author]));
}
