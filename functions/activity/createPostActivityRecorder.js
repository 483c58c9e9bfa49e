/** Creates a trigger handler that tells a post's author about a like or a comment. */
import { getCommentsPath, getPostPath } from '../domain/paths.js';
import toExcerpt from '../domain/toExcerpt.js';
import deleteByQuery from '../runtime/deleteByQuery.js';
import { db } from '../runtime/firebase.js';
import loadRecord from '../runtime/loadRecord.js';
import recordActivity from './recordActivity.js';

const MAX_EXCERPT_GRAPHEMES = 100;

export default function createPostActivityRecorder(kind) {
    return async function recordPostActivity({ ref, before, after }, context) {
        const { postId, userId: actorId, text } = after ?? before;
        const post = await loadRecord('posts', postId);
        if (!post) {
            // Covers a row that was written after the deleted post's own clean-up ran.
            await deleteByQuery(db.collection('activities').where('sourcePath', '==', ref.path));
            return;
        }
        const activity = {
            userId: post.authorId,
            actorId,
            kind,
            sourcePath: ref.path,
            path: kind === 'comment' ? getCommentsPath(postId) : getPostPath(postId),
            postId,
            text: text ? toExcerpt(text, MAX_EXCERPT_GRAPHEMES) : null,
        };
        await recordActivity(activity, context);
    };
}
