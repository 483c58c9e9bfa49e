/** Returns a page of a post's comments, newest first, without those the caller may not see. */
import * as z from 'zod';
import { cursorSchema, idSchema } from '../domain/commonSchemas.js';
import toMemberSummary from '../domain/toMemberSummary.js';
import UserError from '../domain/UserError.js';
import loadVisiblePosts from '../posts/loadVisiblePosts.js';
import loadVisibleProfiles from '../profiles/loadVisibleProfiles.js';
import { db } from '../runtime/firebase.js';
import loadPage from '../runtime/loadPage.js';

const PAGE_SIZE = 20;

const schema = z.object({ postId: idSchema, cursor: cursorSchema });

async function loadCommentPage(postId, cursor, viewer) {
    const query = db.collection('comments').where('postId', '==', postId);
    const page = await loadPage(query, { orderBy: 'createdAt', cursor, pageSize: PAGE_SIZE });
    const authorIds = page.records.map((comment) => comment.userId);
    const authors = await loadVisibleProfiles(authorIds, viewer);
    const items = page.records
        .filter((comment) => authors.has(comment.userId))
        .map((comment) => ({ ...comment, author: toMemberSummary(authors.get(comment.userId)) }));
    return { items, nextCursor: page.nextCursor };
}

async function listComments({ postId, cursor }, context) {
    const [posts, page] = await Promise.all([
        loadVisiblePosts([postId], context),
        loadCommentPage(postId, cursor, context.viewer),
    ]);
    if (!posts.has(postId)) throw new UserError('This post is unavailable.', { code: 'not-found' });
    return page;
}

export default { schema, handler: listComments };
