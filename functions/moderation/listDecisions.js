/** Returns a page of the moderation log, newest first, optionally about one handle. */
import * as z from 'zod';
import getHandleRef from '../accounts/getHandleRef.js';
import { handleSchema } from '../domain/accountSchemas.js';
import { cursorSchema } from '../domain/commonSchemas.js';
import { MAX_SEARCH_LENGTH } from '../domain/searchTerms.js';
import { db } from '../runtime/firebase.js';
import loadPage from '../runtime/loadPage.js';
import buildModerationViews from './buildModerationViews.js';

const PAGE_SIZE = 20;

const schema = z.object({
    handle: z.string().max(MAX_SEARCH_LENGTH).default(''),
    cursor: cursorSchema,
});

/** Returns null if no member has the handle `text`. */
async function queryDecisions(text) {
    const decisions = db.collection('moderationDecisions');
    if (!text) return decisions;
    const handle = handleSchema.safeParse(text).data;
    if (!handle) return null;
    const claim = await getHandleRef(handle).get();
    return claim.exists ? decisions.where('targetUserId', '==', claim.get('userId')) : null;
}

async function listDecisions({ handle, cursor }, { viewer }) {
    const query = await queryDecisions(handle);
    if (!query) return { items: [], nextCursor: null };
    const page = await loadPage(query, { orderBy: 'createdAt', cursor, pageSize: PAGE_SIZE });
    return { items: await buildModerationViews(page.records, viewer), nextCursor: page.nextCursor };
}

export default { schema, access: 'moderator', handler: listDecisions };
