/** Replaces the caption of one of the caller's published posts. */
import * as z from 'zod';
import { idSchema } from '../domain/commonSchemas.js';
import { captionSchema } from '../domain/postSchemas.js';
import { HOUR_MS } from '../domain/time.js';
import UserError from '../domain/UserError.js';
import { db } from '../runtime/firebase.js';

const schema = z.object({ postId: idSchema, caption: captionSchema });

async function editCaption({ postId, caption }, { viewer }) {
    await db.runTransaction(async (transaction) => {
        const post = await transaction.get(db.doc(`posts/${postId}`));
        if (post.get('authorId') !== viewer.id || post.get('state') !== 'published') {
            throw new UserError('This post is unavailable.', { code: 'not-found' });
        }
        transaction.update(post.ref, { caption });
    });
}

export default { schema, rateLimit: { limit: 120, windowMs: HOUR_MS }, handler: editCaption };
