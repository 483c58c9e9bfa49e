/** Who may see whom. firestore.rules states the same policy; one table of cases tests both. */
export const VISIBILITY = { none: 'none', profile: 'profile', content: 'content' };

/**
 * @param viewer `{ id, blockedIds }`, where blockedIds is a Set of blocks in both directions.
 * @param profile The other member's profile, or null if there is none.
 * @param isFollower Whether the viewer is an approved follower of that member.
 */
export function getVisibility({ viewer, profile, isFollower = false }) {
    if (profile?.status !== 'active' || viewer.blockedIds.has(profile.id)) return VISIBILITY.none;
    if (!profile.isPrivate || isFollower || profile.id === viewer.id) return VISIBILITY.content;
    return VISIBILITY.profile;
}

export function isProfileVisible(profile, viewer) {
    return getVisibility({ viewer, profile }) !== VISIBILITY.none;
}

export function isPostAvailable(post, now) {
    return post?.state === 'published' && (!post.expiresAt || post.expiresAt > now);
}
