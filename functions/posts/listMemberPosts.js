/** Returns a page of one member's own and collaborative posts of one type, as the caller may see them. */
import { Filter } from 'firebase-admin/firestore';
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
        .where(
            Filter.or(
                Filter.where('authorId', '==', userId),
                Filter.where('collaboratorIds', 'array-contains', userId),
            ),
        )
        .where('state', '==', 'published')
        .where('type', '==', type);
    const page = await loadPage(query, { orderBy: 'publishedAt', cursor, pageSize: PAGE_SIZE });
    const views = await buildPostViews(page.records, context);
    // A view has no collaborator when that account is hidden from the caller.
    const items = views.filter((post) => [post.authorId, post.collaborator?.id].includes(userId));
    // The cursor holds a post id and time, so it is withheld with the posts.
    return { items, nextCursor: items.length > 0 ? page.nextCursor : null };
}

export default { schema, handler: listMemberPosts };
