/** Hides a post that tags the caller's gym from the Gym Page, or shows it again. */
import * as z from 'zod';
import { idSchema } from '../../domain/commonSchemas.js';
import UserError from '../../domain/UserError.js';
import { db } from '../../runtime/firebase.js';
import requireGymAccount from '../requireGymAccount.js';

const schema = z.object({ postId: idSchema, isHidden: z.boolean() });

async function setPostHidden({ postId, isHidden }, { viewer }) {
    requireGymAccount(viewer);
    await db.runTransaction(async (transaction) => {
        const post = await transaction.get(db.doc(`posts/${postId}`));
        if (post.get('gymId') !== viewer.id) {
            throw new UserError("That post doesn't tag your gym.", { code: 'not-found' });
        }
        transaction.update(post.ref, { isHiddenByGym: isHidden });
    });
}

export default { schema, handler: setPostHidden };
