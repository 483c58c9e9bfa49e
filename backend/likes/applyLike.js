/** Returns `post` as it is once the viewer's like is set to `isLiked`. */
export default function applyLike(post, isLiked) {
    if (post.isLiked === isLiked) return post;
    return { ...post, isLiked, likeCount: Math.max(post.likeCount + (isLiked ? 1 : -1), 0) };
}
