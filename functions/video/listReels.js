/** Returns a page of the reels pager: the opened reel, then the newest that the caller may see. */
import * as z from 'zod';
import { cursorSchema, idSchema } from '../domain/commonSchemas.js';
import buildPostViews from '../posts/buildPostViews.js';
import { db } from '../runtime/firebase.js';
import loadPage from '../runtime/loadPage.js';
import loadRecord from '../runtime/loadRecord.js';

const PAGE_SIZE = 10;
const EMPTY_PAGE = { items: [], nextCursor: null };

const schema = z.object({ postId: idSchema, cursor: cursorSchema });

async function listReels({ postId, cursor }, context) {
    const query = db
        .collection('posts')
        .where('state', '==', 'published')
        .where('type', '==', 'reel');
    const [opened, { records, nextCursor }] = await Promise.all([
        cursor ? null : loadRecord('posts', postId),
        loadPage(query, { orderBy: 'publishedAt', cursor, pageSize: PAGE_SIZE }),
    ]);
    const others = records.filter((reel) => reel.id !== postId);
    if (cursor) return { items: await buildPostViews(others, context), nextCursor };

    if (opened?.type !== 'reel') return EMPTY_PAGE;
    const items = await buildPostViews([opened, ...others], context);
    return items[0]?.id === postId ? { items, nextCursor } : EMPTY_PAGE;
}

export default { schema, handler: listReels };
