/** Validates a pending post and attaches its media. Returns the fields to publish it with. */
import parseInput from '../domain/parseInput.js';
import { postSchema } from '../domain/postSchemas.js';
import attachMedia from '../media/attachMedia.js';
import listPhotoFiles from '../media/listPhotoFiles.js';
import loadRecord from '../runtime/loadRecord.js';

export default async function preparePost(post, context) {
    const content = parseInput(postSchema, post);
    const files = content.media.flatMap(listPhotoFiles);
    await attachMedia({ files, ownerId: post.authorId, parentPath: `posts/${post.id}` }, context);

    const gym = content.gymId ? await loadRecord('gyms', content.gymId) : null;
    return { ...content, gymId: gym?.id ?? null, gymName: gym?.name ?? null };
}
