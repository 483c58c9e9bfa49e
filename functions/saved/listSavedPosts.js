/** Returns a page of one of the caller's folders. A post they can no longer see is only an id. */
import * as z from 'zod';
import { cursorSchema, idSchema } from '../domain/commonSchemas.js';
import buildPostViews from '../posts/buildPostViews.js';
import loadPage from '../runtime/loadPage.js';
import loadRecords from '../runtime/loadRecords.js';
import querySavedItems from './querySavedItems.js';

const PAGE_SIZE = 24;

const schema = z.object({ folderId: idSchema, cursor: cursorSchema });

async function listSavedPosts({ folderId, cursor }, context) {
    const query = querySavedItems({ id: folderId, userId: context.viewer.id });
    const page = await loadPage(query, { orderBy: 'createdAt', cursor, pageSize: PAGE_SIZE });
    const postIds = page.records.map((save) => save.postId);
    const saves = new Map(page.records.map((save) => [save.postId, save]));

    const posts = await loadRecords('posts', postIds);
    const views = await buildPostViews([...posts.values()], context, saves);
    const viewsById = new Map(views.map((view) => [view.id, view]));
    const items = postIds.map(
        (id) => viewsById.get(id) ?? { id, savedFolderId: folderId, isUnavailable: true },
    );
    return { items, nextCursor: page.nextCursor };
}

export default { schema, handler: listSavedPosts };
