/** Returns a page of a Gym Page's posts: the gym's own, its collaborations, and those that tag it. */
import { Filter } from 'firebase-admin/firestore';
import * as z from 'zod';
import { cursorSchema, idSchema } from '../../domain/commonSchemas.js';
import buildPostViews from '../../posts/buildPostViews.js';
import requireVisibleGym from '../requireVisibleGym.js';
import loadPostPage from './loadPostPage.js';

const schema = z.object({ gymId: idSchema, cursor: cursorSchema });

async function listGymPosts({ gymId, cursor }, context) {
    const filter = Filter.or(
        Filter.where('authorId', '==', gymId),
        Filter.where('gymId', '==', gymId),
        Filter.where('collaboratorIds', 'array-contains', gymId),
    );
    const [page] = await Promise.all([
        loadPostPage(filter, cursor),
        requireVisibleGym(gymId, context.viewer),
    ]);
    const posts = page.records.filter((post) => !(post.isHiddenByGym && post.gymId === gymId));
    return { items: await buildPostViews(posts, context), nextCursor: page.nextCursor };
}

export default { schema, handler: listGymPosts };
