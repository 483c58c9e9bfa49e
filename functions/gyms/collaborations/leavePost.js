/** Removes the caller as the collaborator of one post. */
import * as z from 'zod';
import { idSchema } from '../../domain/commonSchemas.js';
import { db } from '../../runtime/firebase.js';
import { NO_COLLABORATOR } from './resolveCollaborator.js';

async function leavePost({ postId }, { viewer }) {
    await db.runTransaction(async (transaction) => {
        const post = await transaction.get(db.doc(`posts/${postId}`));
        if (post.get('collaboratorIds')?.includes(viewer.id)) {
            transaction.update(post.ref, NO_COLLABORATOR);
        }
    });
}

export default { schema: z.object({ postId: idSchema }), handler: leavePost };
