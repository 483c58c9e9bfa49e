/** Returns a page of a post's comments, newest first, without those the caller may not see. */
import * as z from 'zod';
import { cursorSchema, idSchema } from '../domain/commonSchemas.js';
import toMemberSummary from '../domain/toMemberSummary.js';
import UserError from '../domain/UserError.js';
import loadPostViews from '../posts/loadPostViews.js';
import loadVisibleProfiles from '../profiles/loadVisibleProfiles.js';
import { db } from '../runtime/firebase.js';
import loadPage from '../runtime/loadPage.js';

const PAGE_SIZE = 20;

const schema = z.object({ postId: idSchema, cursor: cursorSchema });

async function listComments({ postId, cursor }, context) {
    const query = db.collection('comments').where('postId', '==', postId);
    const [[post], { records, nextCursor }] = await Promise.all([
        loadPostViews([postId], context),
        loadPage(query, { orderBy: 'createdAt', cursor, pageSize: PAGE_SIZE }),
    ]);
    if (!post) throw new UserError('This post is unavailable.', { code: 'not-found' });

    const authorIds = records.map((comment) => comment.userId);
    const authors = await loadVisibleProfiles(authorIds, context.viewer);
    const items = records
        .filter((comment) => authors.has(comment.userId))
        .map((comment) => ({ ...comment, author: toMemberSummary(authors.get(comment.userId)) }));
    return { items, nextCursor };
}

export default { schema, handler: listComments };
