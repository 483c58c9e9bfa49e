/** Removes anyone's comment from one of the caller's posts. */
import * as z from 'zod';
import { idSchema } from '../domain/commonSchemas.js';
import UserError from '../domain/UserError.js';
import { db } from '../runtime/firebase.js';
import loadRecord from '../runtime/loadRecord.js';

const schema = z.object({ commentId: idSchema });

async function removeComment({ commentId }, { viewer }) {
    const comment = await loadRecord('comments', commentId);
    if (!comment) return;

    const post = await loadRecord('posts', comment.postId);
    if (post?.authorId !== viewer.id) {
        throw new UserError("Only the post's author can remove that comment.", {
            code: 'permission-denied',
        });
    }
    await db.doc(`comments/${commentId}`).delete();
}

export default { schema, handler: removeComment };
