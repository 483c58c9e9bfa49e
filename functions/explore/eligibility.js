/** Which posts and authors Explore lists. */
export function isEligiblePost(post) {
    return post?.state === 'published' && post.type !== 'story' && Boolean(post.category);
}

export function isEligibleAuthor(profile) {
    return profile?.status === 'active' && !profile.isPrivate;
}
