/** Returns a page of the tagged posts that the caller's gym has hidden from its page. */
import { Filter } from 'firebase-admin/firestore';
import * as z from 'zod';
import { cursorSchema } from '../../domain/commonSchemas.js';
import buildPostViews from '../../posts/buildPostViews.js';
import requireGymAccount from '../requireGymAccount.js';
import loadPostPage from './loadPostPage.js';

async function listHiddenPosts({ cursor }, context) {
    requireGymAccount(context.viewer);
    const filter = Filter.and(
        Filter.where('gymId', '==', context.viewer.id),
        Filter.where('isHiddenByGym', '==', true),
    );
    const page = await loadPostPage(filter, cursor);
    return { items: await buildPostViews(page.records, context), nextCursor: page.nextCursor };
}

export default { schema: z.object({ cursor: cursorSchema }), handler: listHiddenPosts };
