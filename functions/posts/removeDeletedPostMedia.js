/** Trigger: removes the files of a deleted post. */
import removeAttachedMedia from '../media/removeAttachedMedia.js';

export default async function removeDeletedPostMedia({ ref, after }, context) {
    if (!after) await removeAttachedMedia({ parentPath: ref.path }, context);
}
