/**
 * Removes the files attached to a post that it does not show: all of them once it is deleted, and
 * otherwise a video's upload and the copies that a duplicate trigger delivery made.
 */
import removeAttachedMedia from '../media/removeAttachedMedia.js';
import loadRecord from '../runtime/loadRecord.js';

export default async function removeUnusedPostMedia(postId, context) {
    const post = await loadRecord('posts', postId);
    if (post && !post.publishedAt) return;

    const keptIds = post?.media.flatMap(({ id, thumbnailId, posterId }) => [
        id,
        thumbnailId,
        posterId,
    ]);
    await removeAttachedMedia({ parentPath: `posts/${postId}`, keptIds }, context);
}
