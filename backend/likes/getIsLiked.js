/** Whether the viewer likes `post`, counting a change among the outbox's `entries`. */
export default function getIsLiked(post, entries) {
    const queuedLike = entries.findLast(
        ({ type, id, state }) => type === 'like' && id === post.id && state !== 'failed',
    );
    return queuedLike ? queuedLike.payload.isLiked : post.isLiked;
}
