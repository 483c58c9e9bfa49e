/** Returns a page of the Moderation Queue: urgent cases first, then the longest waiting. */
import * as z from 'zod';
import { cursorSchema } from '../domain/commonSchemas.js';
import { db } from '../runtime/firebase.js';
import loadPage from '../runtime/loadPage.js';
import buildModerationViews from './buildModerationViews.js';

const PAGE_OPTIONS = { orderBy: 'sortKey', direction: 'asc', pageSize: 20 };

async function listCases({ cursor }, { viewer }) {
    const page = await loadPage(db.collection('moderationCases'), { ...PAGE_OPTIONS, cursor });
    return { items: await buildModerationViews(page.records, viewer), nextCursor: page.nextCursor };
}

export default {
    schema: z.object({ cursor: cursorSchema }),
    access: 'moderator',
    handler: listCases,
};
