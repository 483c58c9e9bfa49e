/** Trigger: removes the files of a deleted post. */
import removeUnusedPostMedia from './removeUnusedPostMedia.js';

export default async function removeDeletedPostMedia({ id, after }, context) {
    if (!after) await removeUnusedPostMedia(id, context);
}
