/** Returns a page of Home: the caller's own and followed posts, newest first. */
import * as z from 'zod';
import { cursorSchema } from '../domain/commonSchemas.js';
import loadEntryViews from '../posts/loadEntryViews.js';
import loadTimelinePage from './loadTimelinePage.js';

const PAGE_SIZE = 12;

const schema = z.object({ cursor: cursorSchema });

async function listHomePosts({ cursor }, context) {
    const options = { isStory: false, cursor, pageSize: PAGE_SIZE };
    const { entries, nextCursor } = await loadTimelinePage(context.viewer, options);
    return { items: await loadEntryViews(entries, context), nextCursor };
}

export default { schema, handler: listHomePosts };
