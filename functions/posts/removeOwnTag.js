/** Removes the caller from a post's tagged members. */
import { FieldValue } from 'firebase-admin/firestore';
import * as z from 'zod';
import { idSchema } from '../domain/commonSchemas.js';
import { db } from '../runtime/firebase.js';

const schema = z.object({ postId: idSchema });

async function removeOwnTag({ postId }, { viewer }) {
    await db.runTransaction(async (transaction) => {
        const post = await transaction.get(db.doc(`posts/${postId}`));
        if (post.get('taggedUserIds')?.includes(viewer.id)) {
            transaction.update(post.ref, { taggedUserIds: FieldValue.arrayRemove(viewer.id) });
        }
    });
}

export default { schema, handler: removeOwnTag };
