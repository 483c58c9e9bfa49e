/** Returns a page of one member's posts of one type. It is empty if they are hidden from the caller. */
import * as z from 'zod';
import { cursorSchema, idSchema } from '../domain/commonSchemas.js';
import { db } from '../runtime/firebase.js';
import loadPage from '../runtime/loadPage.js';
import buildPostViews from './buildPostViews.js';

const PAGE_SIZE = 18;

const schema = z.object({
    userId: idSchema,
    type: z.enum(['photo', 'reel', 'transformation']),
    cursor: cursorSchema,
});

async function listMemberPosts({ userId, type, cursor }, context) {
    const query = db
        .collection('posts')
        .where('authorId', '==', userId)
        .where('state', '==', 'published')
        .where('type', '==', type);
    const page = await loadPage(query, { orderBy: 'publishedAt', cursor, pageSize: PAGE_SIZE });
    const items = await buildPostViews(page.records, context);
    // The cursor holds a post id and time, so it is withheld with the posts.
    return { items, nextCursor: items.length > 0 ? page.nextCursor : null };
}

export default { schema, handler: listMemberPosts };
